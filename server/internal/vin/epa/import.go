package epa

import (
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"gorm.io/gorm"

	"lotside/internal/vocabulary"
)

const insertBatchSize = 2000

var (
	requiredColumnNames = []string{"year", "make", "model", "baseModel", "displ", "drive", "trany"}
	gearCountPattern    = regexp.MustCompile(`\d+`)
)

// ImportVehicles replaces the stored rows with those of fueleconomy.gov's vehicles.csv, and
// returns their count. After an error the stored rows are unchanged.
func ImportVehicles(ctx context.Context, db *gorm.DB, file io.Reader) (int, error) {
	vehicles, err := readVehicles(file)
	if err != nil {
		return 0, err
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock excludes a second import, and lets decoding read the old rows meanwhile.
		if err := tx.Exec("LOCK TABLE epa_vehicles IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM epa_vehicles").Error; err != nil {
			return err
		}
		return tx.CreateInBatches(vehicles, insertBatchSize).Error
	})
	if err != nil {
		return 0, fmt.Errorf("replace epa_vehicles: %w", err)
	}
	return len(vehicles), nil
}

func readVehicles(file io.Reader) ([]epaVehicle, error) {
	reader := csv.NewReader(unicode.UTF8BOM.NewDecoder().Reader(file))
	header, err := reader.Read()
	if err != nil {
		return nil, fmt.Errorf("read CSV header: %w", err)
	}
	for _, name := range requiredColumnNames {
		if !slices.Contains(header, name) {
			return nil, fmt.Errorf("CSV header has no column %q: expected the unzipped vehicles.csv of fueleconomy.gov", name)
		}
	}
	var vehicles []epaVehicle
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, fmt.Errorf("read CSV: %w", err)
		}
		vehicle, err := parseVehicle(func(name string) string { return record[slices.Index(header, name)] })
		if err != nil {
			lineNumber, _ := reader.FieldPos(0)
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		vehicles = append(vehicles, vehicle)
	}
	if len(vehicles) == 0 {
		return nil, errors.New("CSV has no rows")
	}
	return vehicles, nil
}

func parseVehicle(getCell func(columnName string) string) (epaVehicle, error) {
	year, err := strconv.Atoi(getCell("year"))
	if err != nil {
		return epaVehicle{}, fmt.Errorf("parse year: %w", err)
	}
	// An electric vehicle's displacement is empty or "NA", which is stored as 0.
	displacementLiters, _ := strconv.ParseFloat(getCell("displ"), 64)
	style, gearCount := parseTransmission(getCell("trany"))
	return epaVehicle{
		Year:               year,
		MakeKey:            vocabulary.FoldName(getCell("make")),
		ModelKey:           vocabulary.FoldName(getCell("model")),
		BaseModelKey:       vocabulary.FoldName(getCell("baseModel")),
		DisplacementLiters: displacementLiters,
		Powertrain: Powertrain{
			Drivetrain:        vocabulary.Drivetrains.FindTerm(getCell("drive")),
			TransmissionStyle: style,
			GearCount:         gearCount,
		},
	}, nil
}

// parseTransmission reads texts such as "Manual 6-spd", "Automatic (S8)" and "Automatic (AV-S7)".
// AV is a CVT, whose number counts simulated gears.
func parseTransmission(text string) (style string, gearCount int) {
	if strings.Contains(text, "(AV") || strings.Contains(text, "variable") {
		return vocabulary.CVT, 0
	}
	firstWord, _, _ := strings.Cut(text, " ")
	gearCount, _ = strconv.Atoi(gearCountPattern.FindString(text))
	return vocabulary.TransmissionStyles.FindTerm(firstWord), gearCount
}
