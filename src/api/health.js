const PROBE_TIMEOUT_MS = 5_000;

export async function probeHealth(client) {
  await client.head('/healthz', { timeout: PROBE_TIMEOUT_MS });
}
