// Package media stores immutable files in MEDIA_DIRECTORY, which all replicas share.
package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"time"
)

// A key is "<category>/<file name>". Anyone who knows it can download the file, so the name must
// be unguessable. The name's first two characters select a subdirectory.
var keyPattern = regexp.MustCompile(`^([a-z]{1,32})/(([\w-]{2})[\w.-]{1,200})$`)

// Store reads and writes files by key.
type Store struct {
	directory string
}

// NewStore returns a store in directory, which it creates if necessary.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Store{directory: directory}, nil
}

// GetURLPath returns the address of key, relative to PUBLIC_URL.
func GetURLPath(key string) string {
	return "/media/" + key
}

// SaveFile writes data atomically, and returns when the file would survive a power loss.
func (store *Store) SaveFile(key string, data []byte) error {
	path, err := store.getPath(key)
	if err != nil {
		return err
	}
	if err := writeDurably(path, data); err != nil {
		return fmt.Errorf("save media file %s: %w", key, err)
	}
	return nil
}

// OpenFile opens key for reading. The error for an unknown or malformed key is fs.ErrNotExist.
func (store *Store) OpenFile(key string) (*os.File, error) {
	path, err := store.getPath(key)
	if err != nil {
		return nil, err
	}
	return os.Open(path)
}

// DeleteFile removes key if it exists.
func (store *Store) DeleteFile(key string) error {
	path, err := store.getPath(key)
	if err == nil {
		err = os.Remove(path)
	}
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete media file %s: %w", key, err)
	}
	return nil
}

// WalkFiles calls visit with the keys of category's files that were written before cutoff, one
// subdirectory at a time. They include the temporary files of interrupted writes.
func (store *Store) WalkFiles(category string, cutoff time.Time, visit func(keys []string) error) error {
	subdirectories, err := fs.Glob(os.DirFS(store.directory), category+"/??")
	if err != nil {
		return fmt.Errorf("list media category %s: %w", category, err)
	}
	for _, subdirectory := range subdirectories {
		entries, err := os.ReadDir(filepath.Join(store.directory, subdirectory))
		if err != nil {
			return fmt.Errorf("list media directory %s: %w", subdirectory, err)
		}
		var keys []string
		for _, entry := range entries {
			// Info fails for a file that was deleted after ReadDir.
			if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
				keys = append(keys, category+"/"+entry.Name())
			}
		}
		if err := visit(keys); err != nil {
			return err
		}
	}
	return nil
}

func (store *Store) getPath(key string) (string, error) {
	match := keyPattern.FindStringSubmatch(key)
	if match == nil {
		return "", fmt.Errorf("malformed media key %q: %w", key, fs.ErrNotExist)
	}
	category, fileName, prefix := match[1], match[2], match[3]
	return filepath.Join(store.directory, category, prefix, fileName), nil
}
