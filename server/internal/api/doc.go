// Package api holds the request and response types and the Gin interface of openapi.yaml.
package api

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml
