package media

import (
	"errors"
	"os"
	"path/filepath"
)

func writeDurably(path string, data []byte) error {
	directory := filepath.Dir(path)
	if err := createDirectoryDurably(directory); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, filepath.Base(path)+".*.tmp")
	if err != nil {
		return err
	}
	_, writeErr := file.Write(data)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	return syncDirectory(directory)
}

// createDirectoryDurably also syncs each parent, which holds the new directory's entry.
func createDirectoryDurably(directory string) error {
	if _, err := os.Stat(directory); err == nil {
		return nil
	}
	parent := filepath.Dir(directory)
	if err := createDirectoryDurably(parent); err != nil {
		return err
	}
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	return syncDirectory(parent)
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
