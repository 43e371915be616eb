package media

import (
	"io"
	"io/fs"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const storedKey = "photos/abc.jpg"

func createStoreWithFile(t *testing.T) *Store {
	t.Helper()
	store, err := NewStore(t.TempDir())
	require.NoError(t, err)
	require.NoError(t, store.SaveFile(storedKey, []byte("content")))
	return store
}

func listKeys(t *testing.T, store *Store, cutoff time.Time) []string {
	t.Helper()
	var allKeys []string
	require.NoError(t, store.WalkFiles("photos", cutoff, func(keys []string) error {
		allKeys = append(allKeys, keys...)
		return nil
	}))
	return allKeys
}

func TestOpenFileReturnsSavedContent(t *testing.T) {
	file, err := createStoreWithFile(t).OpenFile(storedKey)
	require.NoError(t, err)
	defer func() { _ = file.Close() }()

	actual, err := io.ReadAll(file)

	require.NoError(t, err)
	require.Equal(t, "content", string(actual))
}

func TestOpenFileRejectsKeyThatIsNotOneFileName(t *testing.T) {
	store := createStoreWithFile(t)
	for _, key := range []string{"photos/..", "../photos/abc.jpg", "photos/ab/../abc.jpg", "photos/", ""} {
		_, err := store.OpenFile(key)

		require.ErrorIs(t, err, fs.ErrNotExist, key)
	}
}

func TestDeleteFileIsIdempotent(t *testing.T) {
	store := createStoreWithFile(t)
	require.NoError(t, store.DeleteFile(storedKey))

	require.NoError(t, store.DeleteFile(storedKey))
}

func TestWalkFilesListsFileOlderThanCutoff(t *testing.T) {
	require.Equal(t, []string{storedKey}, listKeys(t, createStoreWithFile(t), time.Now().Add(time.Hour)))
}

func TestWalkFilesSkipsFileNewerThanCutoff(t *testing.T) {
	require.Empty(t, listKeys(t, createStoreWithFile(t), time.Now().Add(-time.Hour)))
}
