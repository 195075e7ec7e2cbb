package testenv

import (
	"context"
	"io"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// Output collects text that a server writes while the test reads it.
type Output struct {
	mu   sync.Mutex
	text strings.Builder
}

func (o *Output) Write(data []byte) (int, error) {
	o.mu.Lock()
	defer o.mu.Unlock()
	return o.text.Write(data)
}

func (o *Output) String() string {
	o.mu.Lock()
	defer o.mu.Unlock()
	return o.text.String()
}

// WaitForMatch waits until the text matches pattern and returns its last group.
func (o *Output) WaitForMatch(t *testing.T, pattern string) string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	WaitUntil(t, "output matches "+pattern, func() bool { return expression.MatchString(o.String()) })
	groups := expression.FindStringSubmatch(o.String())
	return groups[len(groups)-1]
}

// Command is the run function of an entry point.
type Command func(ctx context.Context, environment map[string]string, output io.Writer) error

// StartCommand runs command until the test ends, then expects it to stop without an error.
func StartCommand(t *testing.T, command Command, environment map[string]string) *Output {
	t.Helper()
	output := &Output{}
	result := make(chan error, 1)
	go func() { result <- command(t.Context(), environment, output) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return output
}
