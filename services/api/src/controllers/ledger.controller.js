/** HTTP handlers for the writes that change a balance. */
export function createLedgerController({ settlements, redemptions, corrections }) {
  return {
    async createSettlement(request, response) {
      response.json({ settlement: await settlements.settleLog(request.device, request.body) });
    },

    async createRedemption(request, response) {
      response.json(await redemptions.redeemReward(request.device, request.body));
    },

    async createCorrection(request, response) {
      response.json(await corrections.correctEntry(request.device, request.body));
    },
  };
}
