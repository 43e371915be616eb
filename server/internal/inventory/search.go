package inventory

import (
	"strings"

	"gorm.io/gorm"
)

// searchWordReplacer drops hyphens, as the search_text column does, and escapes LIKE's wildcards.
var searchWordReplacer = strings.NewReplacer("-", "", `\`, `\\`, "%", `\%`, "_", `\_`)

// MatchSearch returns a scope that keeps the vehicles whose stock number, VIN, year, make, model
// or trim contains each word of query, ignoring case and hyphens.
func MatchSearch(query string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		for word := range strings.FieldsSeq(searchWordReplacer.Replace(query)) {
			// The subquery is evaluated once, where a bare lower() would be for each row.
			db = db.Where("search_text LIKE (SELECT lower(?))", "%"+word+"%")
		}
		return db
	}
}
