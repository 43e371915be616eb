package vpic

import "strings"

// buildDescriptor returns the text that pattern keys match: positions 4-8, "|", positions 10-17.
func buildDescriptor(vin string) string {
	return vin[3:8] + "|" + vin[9:]
}

// matchKey reports whether key matches a prefix of descriptor. In key, * is any character and
// [...] is a class. It is no regular expression, because vPIC has classes that would not compile.
func matchKey(key, descriptor string) bool {
	for index := range len(descriptor) {
		if key == "" {
			break
		}
		character := descriptor[index]
		if key[0] != '[' {
			if key[0] != '*' && key[0] != character {
				return false
			}
			key = key[1:]
			continue
		}
		class, rest, isClosed := strings.Cut(key[1:], "]")
		if !isClosed || !matchClass(class, character) {
			return false
		}
		key = rest
	}
	return key == ""
}

// matchClass reports whether character is in class, which holds characters and ranges. A range
// follows ASCII order, so [1-A] is 1 to 9 and A.
func matchClass(class string, character byte) bool {
	for class != "" {
		low, high, length := class[0], class[0], 1
		if len(class) >= 3 && class[1] == '-' {
			high, length = class[2], 3
		}
		if low <= character && character <= high {
			return true
		}
		class = class[length:]
	}
	return false
}
