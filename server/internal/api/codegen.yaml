package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [APR, MFA, MSRP, VIN]
  # Declared in composed.go.
  exclude-schemas: [ImportedVehicle, Location, NewVehicle, SavedVehicle, Vehicle, VehiclePatch]
