package httpapi

import (
	"fmt"
	"net/http"
	"strconv"
	"time"

	"salkim/server/api"
)

const maxDailyTotalBytes = len(`{"localDate":"2027-01-11","focusSec":100000},`)

// statsResponse writes the Stats schema itself, because encoding/json takes longer for five years of dates
// than their query does. The body holds only dates and integers, so nothing needs escaping.
type statsResponse struct {
	stats api.Stats
	etag  string
}

func (r statsResponse) VisitGetStatsResponse(writer http.ResponseWriter) error {
	body := make([]byte, 0, (len(r.stats.DailyTotals)+2)*maxDailyTotalBytes)
	body = fmt.Appendf(body, `{"from":"%s","historyVersion":%d,"dailyTotals":[`, r.stats.From, r.stats.HistoryVersion)
	for index, total := range r.stats.DailyTotals {
		if index > 0 {
			body = append(body, ',')
		}
		body = total.LocalDate.AppendFormat(append(body, `{"localDate":"`...), time.DateOnly)
		body = strconv.AppendInt(append(body, `","focusSec":`...), int64(total.FocusSec), 10)
		body = append(body, '}')
	}
	body = append(body, "]}"...)

	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Content-Length", strconv.Itoa(len(body)))
	writer.Header().Set("ETag", r.etag)
	_, err := writer.Write(body)
	return err
}
