//go:build unix

package main

import (
	"errors"
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"syscall"
)

// process is a child process that can be started again with the same arguments.
type process struct {
	arguments   []string
	environment []string
	credential  *syscall.Credential
	logPath     string
	command     *exec.Cmd
}

func (p *process) start() error {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := exec.Command(p.arguments[0], p.arguments[1:]...)
	command.Dir, command.Env = filepath.Dir(p.logPath), p.environment
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	if err := command.Start(); err != nil {
		return err
	}
	p.command = command
	return nil
}

// stop sends the signal and returns the result of the process. It does nothing unless the process was started.
func (p *process) stop(signal syscall.Signal) error {
	if p == nil || p.command == nil {
		return nil
	}
	command := p.command
	p.command = nil
	return errors.Join(command.Process.Signal(signal), command.Wait())
}

// getPostgresCredential returns the postgres account when run as root, which PostgreSQL refuses, and otherwise nil.
func getPostgresCredential() (*syscall.Credential, error) {
	if os.Geteuid() != 0 {
		return nil, nil
	}
	account, err := user.Lookup("postgres")
	if err != nil {
		return nil, err
	}
	userID, userErr := strconv.ParseUint(account.Uid, 10, 32)
	groupID, groupErr := strconv.ParseUint(account.Gid, 10, 32)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}, errors.Join(userErr, groupErr)
}

// findFreePorts returns a distinct loopback port for each name.
func findFreePorts(names ...string) (map[string]string, error) {
	ports := map[string]string{}
	for _, name := range names {
		listener, err := net.Listen("tcp", formatAddress("0"))
		if err != nil {
			return nil, err
		}
		defer listener.Close()
		ports[name] = strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	}
	return ports, nil
}

func formatAddress(port string) string {
	return net.JoinHostPort(loopbackHost, port)
}
