package appupdate

import (
	"cmp"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"mime"
	"path"
	"strings"

	"lotside/internal/api"
	"lotside/internal/media"
)

// export is the directory that `npm run update:export` writes.
type export struct {
	files           fs.FS
	expoConfig      json.RawMessage
	runtimeVersion  string
	apiURL          string
	filesByPlatform map[api.Platform]platformFiles
}

type platformFiles struct {
	Bundle string `json:"bundle"`
	Assets []struct {
		Path      string `json:"path"`
		Extension string `json:"ext"`
	} `json:"assets"`
}

func readExport(files fs.FS) (export, error) {
	var metadata struct {
		FileMetadata map[api.Platform]platformFiles `json:"fileMetadata"`
	}
	if _, err := readJSONFile(files, "metadata.json", &metadata); err != nil {
		return export{}, err
	}
	var appConfig struct {
		RuntimeVersion string `json:"runtimeVersion"`
		Extra          struct {
			APIURL string `json:"apiUrl"`
		} `json:"extra"`
	}
	expoConfig, err := readJSONFile(files, "expoConfig.json", &appConfig)
	if err != nil {
		return export{}, err
	}
	if appConfig.RuntimeVersion == "" {
		return export{}, errors.New("expoConfig.json has no runtimeVersion")
	}
	return export{files, expoConfig, appConfig.RuntimeVersion, appConfig.Extra.APIURL, metadata.FileMetadata}, nil
}

func readJSONFile(files fs.FS, name string, target any) ([]byte, error) {
	content, err := fs.ReadFile(files, name)
	if err != nil {
		return nil, fmt.Errorf("read output of `npm run update:export`: %w", err)
	}
	if err := json.Unmarshal(content, target); err != nil {
		return nil, fmt.Errorf("decode %s: %w", name, err)
	}
	return content, nil
}

// storePlatformFiles copies one platform's files to the media store, and returns their manifest.
func (service *Service) storePlatformFiles(source export, files platformFiles) (manifest, error) {
	launchAsset, err := service.storeAsset(source, files.Bundle, "bundle")
	if err != nil {
		return manifest{}, err
	}
	// A client reuses a cached file with the same key, so the bundle's must follow its content.
	launchAsset.Key = launchAsset.Hash
	launchAsset.ContentType = "application/javascript"

	assets := make([]asset, len(files.Assets))
	for index, file := range files.Assets {
		if assets[index], err = service.storeAsset(source, file.Path, file.Extension); err != nil {
			return manifest{}, err
		}
	}
	return manifest{
		RuntimeVersion: source.runtimeVersion,
		LaunchAsset:    launchAsset,
		Assets:         assets,
		Extra:          manifestExtra{ExpoClient: source.expoConfig},
	}, nil
}

func (service *Service) storeAsset(source export, exportedPath, extension string) (asset, error) {
	// An export that was made on Windows lists its paths with backslashes.
	filePath := strings.ReplaceAll(exportedPath, `\`, "/")
	content, err := fs.ReadFile(source.files, filePath)
	if err != nil {
		return asset{}, fmt.Errorf("read exported asset: %w", err)
	}
	digest := sha256.Sum256(content)
	mediaKey := "updates/" + hex.EncodeToString(digest[:]) + "." + extension
	if err := service.media.SaveFile(mediaKey, content); err != nil {
		return asset{}, err
	}
	return asset{
		// The bundle refers to an asset by its exported file name.
		Key:           path.Base(filePath),
		Hash:          base64.RawURLEncoding.EncodeToString(digest[:]),
		ContentType:   cmp.Or(mime.TypeByExtension("."+extension), "application/octet-stream"),
		FileExtension: "." + extension,
		URL:           service.publicURL + media.GetURLPath(mediaKey),
	}, nil
}
