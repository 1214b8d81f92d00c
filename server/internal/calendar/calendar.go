// Package calendar does arithmetic on local dates. A date is a time.Time at midnight UTC,
// because some zones have days without a midnight.
package calendar

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // Minimal images have no zone database.
)

// Day is the length of a date.
const Day = 24 * time.Hour

var (
	// Excludes "" and the files of a zoneinfo directory that are not zones, such as "localtime".
	zonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)
	zoneCache   sync.Map
)

// LoadZone returns the IANA zone with the given name.
func LoadZone(name string) (*time.Location, error) {
	if cached, ok := zoneCache.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "Local" || !zonePattern.MatchString(name) {
		return nil, fmt.Errorf("invalid time zone name %q", name)
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	zoneCache.Store(name, zone)
	return zone, nil
}

// GetDate returns the date that instant has in its own location.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDateInZone returns the date that instant has in the named zone.
func GetDateInZone(instant time.Time, zoneName string) (time.Time, error) {
	zone, err := LoadZone(zoneName)
	if err != nil {
		return time.Time{}, err
	}
	return GetDate(instant.In(zone)), nil
}

// GetWeekStart returns the Monday on or before date.
func GetWeekStart(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return date.AddDate(0, 0, -daysSinceMonday)
}

// GetMonthStart returns the first date of date's month.
func GetMonthStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-date.Day())
}

// GetYearStart returns 1 January of date's year.
func GetYearStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-date.YearDay())
}
