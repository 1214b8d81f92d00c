FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /salkim ./cmd/salkim

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /salkim /salkim
# A scraper runs outside the container. Do not publish the metrics port.
ENV METRICS_HOST=0.0.0.0
EXPOSE 8080 9090
ENTRYPOINT ["/salkim"]
CMD ["serve"]
