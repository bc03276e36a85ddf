/** The JSON bodies of a mocked API's requests, such as `api.history.put`. */
export function listRequestBodies(requests: { data?: string }[]) {
  return requests.map(({ data }) => JSON.parse(data ?? 'null'));
}
