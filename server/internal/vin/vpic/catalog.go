package vpic

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// catalog holds the parts of one release that have no index to query them by: a few megabytes.
// The patterns, which are most of the data, stay in the database.
type catalog struct {
	releaseID uint32
	// names resolves the ids of lookup tables.
	names map[attribute]string
	// engines is keyed by lower-case engine model name.
	engines map[string][]attribute
	specs   map[specScope][]*specGroup
}

// specScope is the vehicles that a specGroup can apply to.
type specScope struct {
	MakeID, ModelID, Year, VehicleTypeID int
}

// specGroup gives values to each vehicle in scope that has all of its keys.
type specGroup struct {
	keys, values []attribute
}

func loadCatalog(db *gorm.DB, releaseID uint32) (*catalog, error) {
	names, err := loadLookupNames(db)
	if err != nil {
		return nil, err
	}
	engines, err := loadEngineModels(db)
	if err != nil {
		return nil, err
	}
	specs, err := loadSpecs(db)
	if err != nil {
		return nil, err
	}
	return &catalog{releaseID: releaseID, names: names, engines: engines, specs: specs}, nil
}

func loadLookupNames(db *gorm.DB) (map[attribute]string, error) {
	var elements []struct {
		ID          int
		LookupTable string
	}
	err := db.Raw(`SELECT id, lower(lookuptable) AS lookup_table FROM vpic.element WHERE id IN ? AND lookuptable <> ''`,
		recordElementIDs).Scan(&elements).Error
	if err != nil {
		return nil, fmt.Errorf("load vpic.element: %w", err)
	}
	names := map[attribute]string{}
	for _, element := range elements {
		var entries []struct{ ID, Name string }
		table := clause.Table{Name: "vpic." + element.LookupTable}
		if err := db.Raw(`SELECT id::text, name FROM ?`, table).Scan(&entries).Error; err != nil {
			return nil, fmt.Errorf("load %s: %w", table.Name, err)
		}
		for _, entry := range entries {
			names[attribute{element.ID, entry.ID}] = entry.Name
		}
	}
	return names, nil
}

func loadEngineModels(db *gorm.DB) (map[string][]attribute, error) {
	var rows []struct {
		Name      string
		Attribute attribute `gorm:"embedded"`
	}
	err := db.Raw(`
		SELECT trim(engine.name) AS name, pattern.elementid AS element_id, trim(pattern.attributeid) AS value
		FROM vpic.enginemodel AS engine
		JOIN vpic.enginemodelpattern AS pattern ON pattern.enginemodelid = engine.id
		ORDER BY coalesce(pattern.updatedon, pattern.createdon) DESC NULLS LAST, pattern.id`).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load vpic.enginemodelpattern: %w", err)
	}
	engines := map[string][]attribute{}
	for _, row := range rows {
		name := strings.ToLower(row.Name)
		engines[name] = append(engines[name], row.Attribute)
	}
	return engines, nil
}

// loadSpecs returns the groups of each scope, the newest first.
func loadSpecs(db *gorm.DB) (map[specScope][]*specGroup, error) {
	groupsByID, err := loadSpecGroups(db)
	if err != nil {
		return nil, err
	}
	scopesBySchema, err := loadSpecScopes(db)
	if err != nil {
		return nil, err
	}
	var rows []struct{ GroupID, SchemaID int }
	err = db.Raw(`SELECT id AS group_id, schemaid AS schema_id FROM vpic.vspecschemapattern ORDER BY id DESC`).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load vpic.vspecschemapattern: %w", err)
	}
	specs := map[specScope][]*specGroup{}
	for _, row := range rows {
		if group := groupsByID[row.GroupID]; group != nil && len(group.values) > 0 {
			for _, scope := range scopesBySchema[row.SchemaID] {
				specs[scope] = append(specs[scope], group)
			}
		}
	}
	return specs, nil
}

// loadSpecScopes returns the scopes of each spec schema. It joins the models in Go: their table
// has no index by schema, so a SQL join takes many seconds until a restored database is analyzed.
func loadSpecScopes(db *gorm.DB) (map[int][]specScope, error) {
	var models []struct{ SchemaID, ModelID int }
	err := db.Raw(`SELECT vehiclespecschemaid AS schema_id, modelid AS model_id FROM vpic.vehiclespecschema_model`).Scan(&models).Error
	if err != nil {
		return nil, fmt.Errorf("load vpic.vehiclespecschema_model: %w", err)
	}
	modelIDsBySchema := map[int][]int{}
	for _, model := range models {
		modelIDsBySchema[model.SchemaID] = append(modelIDsBySchema[model.SchemaID], model.ModelID)
	}

	var rows []struct{ SchemaID, MakeID, Year, VehicleTypeID int }
	err = db.Raw(`
		SELECT spec.id AS schema_id, spec.makeid AS make_id, year.year, spec.vehicletypeid AS vehicle_type_id
		FROM vpic.vehiclespecschema AS spec
		JOIN vpic.vehiclespecschema_year AS year ON year.vehiclespecschemaid = spec.id
		WHERE spec.tobeqced IS NOT TRUE`).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load vpic.vehiclespecschema: %w", err)
	}
	scopesBySchema := map[int][]specScope{}
	for _, row := range rows {
		for _, modelID := range modelIDsBySchema[row.SchemaID] {
			scope := specScope{row.MakeID, modelID, row.Year, row.VehicleTypeID}
			scopesBySchema[row.SchemaID] = append(scopesBySchema[row.SchemaID], scope)
		}
	}
	return scopesBySchema, nil
}

func loadSpecGroups(db *gorm.DB) (map[int]*specGroup, error) {
	var rows []struct {
		GroupID   int
		IsKey     bool
		Attribute attribute `gorm:"embedded"`
	}
	err := db.Raw(`
		SELECT vspecschemapatternid AS group_id, iskey AS is_key, elementid AS element_id, trim(attributeid) AS value
		FROM vpic.vehiclespecpattern WHERE iskey OR elementid IN ?
		ORDER BY coalesce(updatedon, createdon) DESC NULLS LAST, id`, recordElementIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load vpic.vehiclespecpattern: %w", err)
	}
	groupsByID := map[int]*specGroup{}
	for _, row := range rows {
		group := groupsByID[row.GroupID]
		if group == nil {
			group = &specGroup{}
			groupsByID[row.GroupID] = group
		}
		if row.IsKey {
			group.keys = append(group.keys, row.Attribute)
		} else {
			group.values = append(group.values, row.Attribute)
		}
	}
	return groupsByID, nil
}
