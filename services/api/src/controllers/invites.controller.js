/** HTTP handlers for invites. */
export function createInvitesController({ invites }) {
  return {
    async createInvite(request, response) {
      response.status(201).json(await invites.createInvite(request.device));
    },

    async getCurrentInvite(request, response) {
      response.json(await invites.getCurrentInvite(request.device));
    },

    async previewInvite(request, response) {
      response.json(await invites.previewInvite(request.params.code));
    },

    async joinFamily(request, response) {
      const credentials = await invites.joinFamily(request.params.code, request.body.deviceLabel);
      response.status(201).json(credentials);
    },
  };
}
