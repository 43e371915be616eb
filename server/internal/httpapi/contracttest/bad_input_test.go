package contracttest

import (
	"bytes"
	"encoding/json"
	"maps"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/testutil"
	"lotside/internal/testutil/apitest"
)

var (
	overlongText  = strings.Repeat("x", 10_001)
	oversizedFile = bytes.Repeat([]byte("x"), 51<<20)
)

var malformedBodies = map[string][]byte{
	"empty":         {},
	"truncated":     []byte(`{"email":`),
	"array":         []byte(`[]`),
	"unknown field": []byte(`{"unknown":1}`),
	"raw NUL":       {0},
	"deep nesting":  bytes.Repeat([]byte("["), 100_000),
	"oversized":     bytes.Repeat([]byte(" "), 1<<20+1),
}

// invalidValues are JSON values that no field of any type accepts.
var invalidValues = map[string]json.RawMessage{
	"NUL":             []byte(`"a\u0000b"`),
	"invalid UTF-8":   []byte("\"\xff\xfe\""),
	"overlong text":   []byte(`"` + overlongText + `"`),
	"huge integer":    []byte("99999999999999999999999999"),
	"huge exponent":   []byte("1e999999999"),
	"negative number": []byte("-1000"),
	"nested array":    []byte("[[]]"),
}

func TestEveryOperationRefusesBadInputAndChangesNothing(t *testing.T) {
	server := startServer(t)
	for name, target := range loadOperations(t) {
		t.Run(name, func(t *testing.T) {
			requests := buildBadRequests(target, newFixture(t, server).buildRequest(t, target))
			waitForJobs(t, server.DB)
			expected := hashTables(t, server.DB)

			for description, request := range requests {
				response := server.Send(t, request)

				assert.Equal(t, 4, response.Status/100, "%s: status %d, body %.200s", description, response.Status, response.Body)
			}

			require.Equal(t, expected, hashTables(t, server.DB))
		})
	}
}

// buildBadRequests returns copies of valid that each have one fault, by its description.
func buildBadRequests(target operation, valid apitest.Request) map[string]apitest.Request {
	requests := map[string]apitest.Request{}
	validPath, _, _ := strings.Cut(valid.Path, "?")
	for description, path := range buildBadPaths(target, validPath) {
		request := valid
		request.Path = path
		requests[description] = request
	}
	for description, body := range buildBadBodies(target, valid.Body) {
		request := valid
		request.Body = body
		requests["body "+description] = request
	}
	return requests
}

func buildBadPaths(target operation, validPath string) map[string]string {
	paths := map[string]string{}
	for description, value := range map[string]string{"NUL": "a%00b", "invalid UTF-8": "%FF", "overlong": overlongText} {
		for index, segment := range strings.Split(target.path, "/") {
			if strings.HasPrefix(segment, "{") {
				segments := strings.Split(validPath, "/")
				segments[index] = value
				paths[segment+" "+description] = strings.Join(segments, "/")
			}
		}
		for _, parameter := range target.Parameters {
			if parameter.Value.In == openapi3.ParameterInQuery {
				paths[parameter.Value.Name+" "+description] = validPath + "?" + parameter.Value.Name + "=" + value
			}
		}
	}
	return paths
}

func buildBadBodies(target operation, validBody any) map[string]any {
	bodies := map[string]any{}
	if validBody == nil {
		return bodies
	}
	for description, body := range malformedBodies {
		bodies[description] = body
	}
	switch valid := validBody.(type) {
	case object:
		_, schema := target.getBodySchema()
		maps.Copy(bodies, replaceEachField(valid, schema.Value))
	case apitest.Upload:
		for description, content := range map[string][]byte{
			"empty file": {}, "binary file": {0, 0xff, 0xfe}, "truncated file": valid.Content[:2], "oversized file": oversizedFile,
		} {
			bodies[description] = apitest.Upload{FileName: valid.FileName, Content: content}
		}
	}
	return bodies
}

// replaceEachField returns a copy of valid for each pair of a field, at any depth, and an invalid value.
func replaceEachField(valid object, schema *openapi3.Schema) map[string]any {
	variants := map[string]any{}
	for _, part := range schema.AllOf {
		maps.Copy(variants, replaceEachField(valid, part.Value))
	}
	for name, property := range schema.Properties {
		values := map[string]any{}
		for description, value := range invalidValues {
			values[description] = value
		}
		if nested, isObject := valid[name].(object); isObject {
			maps.Copy(values, replaceEachField(nested, property.Value))
		}
		for description, value := range values {
			variant := maps.Clone(valid)
			variant[name] = value
			variants[name+" "+description] = variant
		}
	}
	return variants
}

func waitForJobs(t *testing.T, db *gorm.DB) {
	t.Helper()
	require.Eventually(t, func() bool {
		var jobCount int64
		return db.Table("pending_jobs").Count(&jobCount).Error == nil && jobCount == 0
	}, testutil.Timeout, testutil.PollInterval)
}

// hashTables omits sign_in_attempts, because a failed sign-in counts toward the lockout.
func hashTables(t *testing.T, db *gorm.DB) map[string]string {
	t.Helper()
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	hashes := map[string]string{}
	for _, tableName := range tableNames {
		var hash string
		require.NoError(t, db.Table(tableName+" AS record").
			Select("md5(coalesce(string_agg(record::text, '' ORDER BY record::text), ''))").Scan(&hash).Error)
		hashes[tableName] = hash
	}
	delete(hashes, "sign_in_attempts")
	return hashes
}
