/** HTTP handler for load balancer checks. */
export function createHealthController({ health }) {
  return {
    async getHealth(request, response) {
      await health.checkDatabase();
      response.json({ status: 'ok' });
    },
  };
}
