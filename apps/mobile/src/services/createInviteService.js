/**
 * Invites to the family. Every call needs a connection.
 *
 * @param {object} dependencies The `api` and the `parentMode` service.
 */
export function createInviteService({ api, parentMode }) {
  /** Voids the current invite. */
  function createInvite() {
    return parentMode.runAsParent(api.createInvite);
  }

  async function getOrCreateInvite() {
    try {
      return await parentMode.runAsParent(api.getCurrentInvite);
    } catch (error) {
      if (error.code !== 'invite_not_found') throw error;
      return createInvite();
    }
  }

  return { createInvite, getOrCreateInvite, getInviteFamily: api.getInviteFamily };
}
