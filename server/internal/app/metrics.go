package app

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"salkim/server/internal/realtime"
)

// newMetricsHandler adds the process, pool and socket metrics to registry and serves it at /metrics.
func newMetricsHandler(registry *prometheus.Registry, db *gorm.DB, hub *realtime.Hub) (http.Handler, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "salkim"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "salkim_websockets", Help: "Authenticated WebSockets on this replica."},
			func() float64 { return float64(hub.CountSockets()) }),
	)
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return mux, nil
}
