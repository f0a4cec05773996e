/** HTTP handlers for the PIN and parent mode. */
export function createPinController({ pin }) {
  return {
    async startParentMode(request, response) {
      response.json(await pin.startParentMode(request.device, request.body.pinHash));
    },

    async endParentMode(request, response) {
      await pin.endParentMode(request.device);
      response.status(204).end();
    },

    async changePin(request, response) {
      await pin.changePin(request.device, request.body);
      response.status(204).end();
    },
  };
}
