/** HTTP handlers for pushing ops and pulling changes. */
export function createSyncController({ ops, changes }) {
  return {
    async pushOps(request, response) {
      response.json({ results: await ops.applyBatch(request.device, request.body) });
    },

    async getChanges(request, response) {
      const pageJson = await changes.getPageJson(request.device, request.query);
      response.type('json').send(pageJson);
    },
  };
}
