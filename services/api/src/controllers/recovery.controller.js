/** HTTP handlers for recovery codes. */
export function createRecoveryController({ recovery }) {
  return {
    async createRecoveryCode(request, response) {
      const recoveryCode = await recovery.createRecoveryCode(request.device, request.body.pinHash);
      response.status(201).json({ recoveryCode });
    },

    async recoverPin(request, response) {
      response.json(await recovery.recoverPin(request.device, request.body));
    },

    async recoverFamily(request, response) {
      response.status(201).json(await recovery.recoverFamily(request.body));
    },
  };
}
