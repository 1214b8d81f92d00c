package mail

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"salkim/server/api"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/code.html.tmpl"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/code.txt.tmpl"))
)

type translation struct {
	SubjectFormat, Heading, Instruction, Validity, Warning, Tagline string
}

var translations = map[api.Language]translation{
	api.LanguageEn: {
		SubjectFormat: "%s is your Salkım sign-in code",
		Heading:       "Your sign-in code",
		Instruction:   "Enter this code in Salkım to sign in.",
		Validity:      "It works once and expires in 10 minutes.",
		Warning:       "Keep this code to yourself. If you didn’t ask for it, you can ignore this email: nobody can sign in without it.",
		Tagline:       "Focus grows better together.",
	},
	api.LanguageTr: {
		SubjectFormat: "Salkım giriş kodun: %s",
		Heading:       "Giriş kodun hazır",
		Instruction:   "Giriş yapmak için bu kodu Salkım’a yaz.",
		Validity:      "Kod tek kullanımlık ve 10 dakika geçerli.",
		Warning:       "Kodunu kimseyle paylaşma. Bu kodu sen istemediysen e-postayı yok sayabilirsin; kod olmadan kimse hesabına giremez.",
		Tagline:       "Odak birlikte büyür.",
	},
}

func buildCodeMessage(from, recipient, code string, language api.Language) (*gomail.Msg, error) {
	data := struct {
		Text     translation
		Language api.Language
		Code     string
	}{translations[language], language, code}

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(fmt.Sprintf(data.Text.SubjectFormat, code))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message, errors.Join(
		message.From(from),
		message.To(recipient),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
}
