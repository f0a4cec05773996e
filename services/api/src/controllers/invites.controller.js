/** HTTP handlers for invites. Without `publicUrl`, a link has the origin that the parent used. */
export function createInvitesController({ invites }, publicUrl) {
  function formatInvite(request, { code, expiresAt }) {
    const baseUrl = publicUrl ?? `${request.protocol}://${request.host}`;
    return { code, url: `${baseUrl}/join/${code}`, expiresAt };
  }

  return {
    async createInvite(request, response) {
      const invite = await invites.createInvite(request.device);
      response.status(201).json(formatInvite(request, invite));
    },

    async getCurrentInvite(request, response) {
      const invite = await invites.getCurrentInvite(request.device);
      response.json(formatInvite(request, invite));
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
