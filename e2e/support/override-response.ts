/** A `preparePage` that shows a state which the shared demo database lacks, or must not reach. */
export function overrideResponse(apiPathPattern, fields) {
  return (page) =>
    page.route(`**/v1${apiPathPattern}`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
}
