/** HTTP handlers for a family and its membership. */
export function createFamiliesController({ families, devices }) {
  return {
    async createFamily(request, response) {
      response.status(201).json(await families.createFamily(request.body));
    },

    async deleteFamily(request, response) {
      await families.deleteFamily(request.device, request.body.familyName);
      response.status(204).end();
    },

    async removeDevice(request, response) {
      await devices.removeDevice(request.device, request.params.id);
      response.status(204).end();
    },
  };
}
