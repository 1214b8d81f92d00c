package seed

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
)

const (
	zoneName        = "Europe/Istanbul"
	fiveYearsInDays = 5*365 + 1
	classmateCount  = 200
)

// account describes a test login and the history to generate for it.
type account struct {
	username     string
	displayName  string
	dailyGoalMin int
	historyDays  int
	// The average number of work blocks on a day with focus.
	blocksPerDay int
	// The most recent days, all of which have focus.
	streakDays int
	// When true, every day has exactly blocksPerDay Pomodoro blocks.
	isUniform bool
	presets   []preset
}

type preset struct {
	name                                               string
	workMin, breakMin, longBreakMin, longEvery, rounds int
}

var (
	defne = account{
		username: "defne", displayName: "Defne Aydın", dailyGoalMin: 120, historyDays: fiveYearsInDays, blocksPerDay: 4, streakDays: 12,
		presets: []preset{{"Thesis", 50, 10, 20, 2, 4}, {"Reading", 30, 5, 15, 4, 2}},
	}
	kerem = account{
		username: "kerem", displayName: "Kerem Yıldırım", dailyGoalMin: 240, historyDays: fiveYearsInDays, blocksPerDay: 10, isUniform: true,
	}
	ece   = newPeer("ece", "Ece Demir", 7)
	mert  = newPeer("mert", "Mert Kaya", 5)
	lena  = newPeer("lena", "Lena Fischer", 4)
	omar  = newPeer("omar", "Omar Haddad", 3)
	jonas = newPeer("jonas", "Jonas Berg", 2)
	can   = newPeer("can_k", "Can Korkmaz", 3)

	defnesFriends = []account{ece, mert, lena, omar, jonas}
	keremsFriends = buildClassmates()
)

func newPeer(username, displayName string, blocksPerDay int) account {
	return account{username: username, displayName: displayName, dailyGoalMin: 120, historyDays: 70, blocksPerDay: blocksPerDay, streakDays: 2}
}

func buildClassmates() []account {
	givenNames := []string{
		"Ada", "Barış", "Çağla", "Deniz", "Elif", "Fatih", "Gökçe", "Hana", "Irmak", "İlker",
		"Jale", "Kaan", "Leyla", "Mina", "Noah", "Özge", "Pınar", "Şule", "Tuna", "Ümit",
	}
	familyNames := []string{"Acar", "Bulut", "Çelik", "Doğan", "Erdem", "Güneş", "Işık", "Novak", "Öztürk", "Şahin"}
	// Each has 30 code points, the maximum.
	longNames := []string{"Ayşegül Nur Karamustafaoğlugil", "Maximiliane Wolfeschlegelstein", "Muhammed Abdurrahman Çağlaroba"}

	classmates := make([]account, classmateCount)
	for index := range classmates {
		name := givenNames[index%len(givenNames)] + " " + familyNames[index/len(givenNames)]
		if index%25 == 7 {
			name = longNames[index%len(longNames)]
		}
		classmates[index] = account{
			username: fmt.Sprintf("classmate_%03d", index+1), displayName: name, dailyGoalMin: 120, historyDays: 35, blocksPerDay: 1 + index%6,
		}
	}
	return classmates
}

func listAccounts() []account {
	return slices.Concat([]account{defne, kerem, can}, defnesFriends, keremsFriends)
}

func (a account) getID() uuid.UUID {
	return deriveID("user", a.username)
}

// deriveID returns the same id for the same parts on every run.
func deriveID(parts ...string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(strings.Join(parts, "/")))
}
