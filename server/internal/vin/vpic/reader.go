// Package vpic looks a VIN up in NHTSA's vPIC tables, which are in the schema vpic.
package vpic

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"sync"
	"time"

	"gorm.io/gorm"
)

// Record describes a vehicle in vPIC's own words. An unknown value is the zero value.
type Record struct {
	Year                int
	Make                string
	Model               string
	Series              string
	Trim                string
	Body                string
	Cab                 string
	DisplacementLiters  float64
	CylinderCount       int
	EngineConfiguration string
	HasTurbo            bool
	Drive               string
	Transmission        string
	GearCount           int
	PrimaryFuel         string
	SecondaryFuel       string
	Electrification     string
}

// Reader is safe for concurrent use. It notices when the schema is loaded or replaced.
type Reader struct {
	db *gorm.DB

	catalogMutex sync.Mutex
	catalog      *catalog
}

// NewReader returns a Reader of the schema vpic in db.
func NewReader(db *gorm.DB) *Reader {
	return &Reader{db: db}
}

// HasData reports whether the schema is loaded.
func (reader *Reader) HasData(ctx context.Context) (bool, error) {
	releaseID, err := getReleaseID(reader.db.WithContext(ctx))
	return releaseID != 0, err
}

// FindRecord returns an empty Record when the schema is absent or the manufacturer is unknown.
// vin must have 17 ASCII characters.
func (reader *Reader) FindRecord(ctx context.Context, vin string) (Record, error) {
	db := reader.db.WithContext(ctx)
	releaseID, err := getReleaseID(db)
	if err != nil || releaseID == 0 {
		return Record{}, err
	}
	release, err := reader.getCatalog(ctx, releaseID)
	if err != nil {
		return Record{}, err
	}
	maker, err := findManufacturer(db, vin)
	if err != nil || maker.ID == 0 {
		return Record{}, err
	}
	match, err := findBestYearMatch(db, maker, vin, time.Now().Year())
	if err != nil {
		return Record{}, err
	}
	values := match.values
	model, err := findModel(db, maker.ID, int(values.getNumber(elementModel)))
	if err != nil {
		return Record{}, err
	}

	values.fillGaps(release.engines[strings.ToLower(values[elementEngineModel])])
	for _, group := range release.specs[specScope{model.MakeID, model.ID, match.year, maker.VehicleTypeID}] {
		if values.containsAll(group.keys) {
			values.fillGaps(group.values)
		}
	}
	return buildRecord(match.year, model, values, release.names), nil
}

// getReleaseID identifies the loaded data by the file of its largest table, which PostgreSQL
// replaces on each restore. It returns 0 when the schema is absent.
func getReleaseID(db *gorm.DB) (uint32, error) {
	var releaseID uint32
	err := db.Raw(`SELECT coalesce(pg_relation_filenode(to_regclass('vpic.pattern')), 0)::bigint`).Scan(&releaseID).Error
	if err != nil {
		return 0, fmt.Errorf("find table vpic.pattern: %w", err)
	}
	return releaseID, nil
}

func (reader *Reader) getCatalog(ctx context.Context, releaseID uint32) (*catalog, error) {
	reader.catalogMutex.Lock()
	defer reader.catalogMutex.Unlock()
	if reader.catalog == nil || reader.catalog.releaseID != releaseID {
		loaded, err := loadCatalog(reader.db.WithContext(ctx), releaseID)
		if err != nil {
			return nil, err
		}
		reader.catalog = loaded
	}
	return reader.catalog, nil
}

type vehicleModel struct {
	ID       int
	Name     string
	MakeID   int
	MakeName string
}

// findModel returns modelID with its make. For modelID 0 it returns only a make, and only if the
// manufacturer has just one.
func findModel(db *gorm.DB, wmiID, modelID int) (vehicleModel, error) {
	query := db.Raw(`
		SELECT model.id, trim(model.name) AS name, make.id AS make_id, trim(make.name) AS make_name
		FROM vpic.model
		JOIN vpic.make_model ON make_model.modelid = model.id
		JOIN vpic.make ON make.id = make_model.makeid
		WHERE model.id = ? LIMIT 1`, modelID)
	if modelID == 0 {
		query = db.Raw(`
			SELECT make.id AS make_id, trim(make.name) AS make_name
			FROM vpic.wmi_make JOIN vpic.make ON make.id = wmi_make.makeid
			WHERE wmi_make.wmiid = ?`, wmiID)
	}
	var models []vehicleModel
	if err := query.Scan(&models).Error; err != nil {
		return vehicleModel{}, fmt.Errorf("load make of WMI %d and model %d: %w", wmiID, modelID, err)
	}
	if len(models) != 1 {
		return vehicleModel{}, nil
	}
	return models[0], nil
}

func buildRecord(year int, model vehicleModel, values attributeSet, names map[attribute]string) Record {
	getName := func(elementID int) string { return names[attribute{elementID, values[elementID]}] }
	return Record{
		Year:   year,
		Make:   model.MakeName,
		Model:  model.Name,
		Series: values[elementSeries],
		Trim:   values[elementTrim],
		Body:   getName(elementBody),
		Cab:    getName(elementCab),
		DisplacementLiters: cmp.Or(
			values.getNumber(elementDisplacementL),
			values.getNumber(elementDisplacementCC)/cubicCentimetersPerLiter,
			values.getNumber(elementDisplacementCI)/cubicInchesPerLiter,
		),
		CylinderCount:       int(values.getNumber(elementCylinders)),
		EngineConfiguration: getName(elementConfiguration),
		HasTurbo:            getName(elementTurbo) == "Yes",
		Drive:               getName(elementDrive),
		Transmission:        getName(elementTransmission),
		GearCount:           int(values.getNumber(elementGearCount)),
		PrimaryFuel:         getName(elementPrimaryFuel),
		SecondaryFuel:       getName(elementSecondaryFuel),
		Electrification:     getName(elementElectrification),
	}
}
