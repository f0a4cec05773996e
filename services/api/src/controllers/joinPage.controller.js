import { ApiError } from '../errors.js';
import { getSchemaValidator } from '../openapi.js';
import { renderErrorPage, renderInvitePage } from '../views/joinPage.js';

const isInviteCode = getSchemaValidator('#/components/schemas/InviteCode');

/** HTTP handlers for the page behind an invite link. */
export function createJoinPageController({ invites }) {
  return {
    async getJoinPage(request, response) {
      // Messengers can include the punctuation after a link in the link.
      const code = request.params.code.replace(/\W/g, '');
      if (!isInviteCode(code)) throw new ApiError('invite_not_found');
      const { familyName } = await invites.previewInvite(code);
      response.send(renderInvitePage({ code, familyName }));
    },

    sendErrorPage(response, error) {
      response.send(renderErrorPage(error.code));
    },
  };
}
