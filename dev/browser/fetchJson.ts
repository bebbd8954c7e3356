export async function fetchJson<Body>(
  url: string,
  method: 'GET' | 'POST' = 'GET',
): Promise<Body> {
  const response = await fetch(url, { method });
  if (!response.ok) {
    throw new Error(`request failed: url=${url} status=${response.status}`);
  }
  return response.json();
}
