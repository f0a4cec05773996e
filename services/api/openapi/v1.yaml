openapi: 3.1.0
info:
  title: Kudojar API
  version: 1.0.0
  description: |
    Sync and media API for the devices of a Kudojar family.

    Strings in a JSON body are trimmed before validation, and lengths count Unicode code points.
    Unknown request fields are ignored. Every failure is an `Error`; clients branch on its `code`.
    Each operation lists its own codes. These can come from any operation that they apply to:
    400 `invalid_request`, 401 `invalid_credentials`, 403 `device_removed`,
    403 `parent_mode_required`, 404 `not_found`, 413 or 422 `limit_exceeded`,
    415 `unsupported_media_type`, 429 `rate_limited`, 500 `internal_error`,
    503 `service_unavailable`.

    `x-access` says who may call an operation or send an op: `anyone`, any member `device`, or a
    device in `parent` mode.
servers:
  - url: /v1
security:
  - deviceId: []
    deviceSecret: []

paths:
  /families:
    post:
      operationId: createFamily
      summary: Create a family with one unnamed child and one device in parent mode
      x-access: anyone
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, pinHash, pinSalt, deviceLabel]
              properties:
                name: { $ref: '#/components/schemas/FamilyName' }
                pinHash: { $ref: '#/components/schemas/PinHash' }
                pinSalt: { $ref: '#/components/schemas/PinSalt' }
                deviceLabel: { $ref: '#/components/schemas/DeviceLabel' }
      responses:
        '201': { $ref: '#/components/responses/Credentials' }
        default: { $ref: '#/components/responses/Error' }

  /family/delete:
    post:
      operationId: deleteFamily
      summary: Delete every row and file of the family
      description: |
        `familyName` is compared trimmed, in NFC and ignoring case.
        Errors: 409 `not_last_device`, 422 `family_name_mismatch`.
      x-access: parent
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [familyName]
              properties:
                familyName: { type: string, maxLength: 200 }
      responses:
        '204': { description: The family is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /invites:
    post:
      operationId: createInvite
      summary: Create an invite for 24 hours and 10 joins, and revoke the previous one
      x-access: parent
      responses:
        '201': { $ref: '#/components/responses/Invite' }
        default: { $ref: '#/components/responses/Error' }

  /invites/current:
    get:
      operationId: getCurrentInvite
      summary: Get the family's usable invite
      description: 'Errors: 404 `invite_not_found`.'
      x-access: parent
      responses:
        '200': { $ref: '#/components/responses/Invite' }
        default: { $ref: '#/components/responses/Error' }

  /invites/{code}:
    get:
      operationId: previewInvite
      summary: Get the name of the inviting family
      description: |
        Errors: 404 `invite_not_found`; 410 `invite_expired`, `invite_revoked`, `invite_exhausted`.
      x-access: anyone
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteCode'
      responses:
        '200':
          description: The invite is usable.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [familyName]
                properties:
                  familyName: { $ref: '#/components/schemas/FamilyName' }
        default: { $ref: '#/components/responses/Error' }

  /invites/{code}/join:
    post:
      operationId: joinFamily
      summary: Get credentials for a new device
      description: |
        The device becomes a member at its first authenticated call. Unused credentials lapse
        after 24 hours, or when a member is removed. Errors: those of `previewInvite`, and
        422 `limit_exceeded`.
      x-access: anyone
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteCode'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [deviceLabel]
              properties:
                deviceLabel: { $ref: '#/components/schemas/DeviceLabel' }
      responses:
        '201': { $ref: '#/components/responses/Credentials' }
        default: { $ref: '#/components/responses/Error' }

  /ops:
    post:
      operationId: pushOps
      summary: Apply queued ops, in order
      description: |
        Each op gets its own result, which commits with its effect; a repeated `opId` returns the
        stored result. Outside parent mode, `pinHash` authorizes the parent ops of this batch.
        Errors, with nothing recorded: 413 `limit_exceeded` (over 200 ops), 429 `pin_locked`.
      x-access: device
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ops]
              properties:
                ops:
                  type: array
                  items: { $ref: '#/components/schemas/OpEnvelope' }
                pinHash: { $ref: '#/components/schemas/PinHash' }
      responses:
        '200':
          description: One result for each op, in request order.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [results]
                properties:
                  results:
                    type: array
                    items: { $ref: '#/components/schemas/OpResult' }
        default: { $ref: '#/components/responses/Error' }

  /changes:
    get:
      operationId: getChanges
      summary: Get the rows changed since a cursor, optionally waiting for a change
      description: 'Errors: 410 `cursor_invalid` (download again without a cursor).'
      x-access: device
      parameters:
        - name: cursor
          in: query
          description: From the previous response. Omit it to start from the first revision.
          schema: { type: string, maxLength: 200 }
        - name: timeoutSeconds
          in: query
          description: How long to wait when nothing has changed.
          schema: { type: integer, minimum: 0, maximum: 25, default: 0 }
      responses:
        '200':
          description: One page, covering at most 2,000 revisions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Changes' }
        default: { $ref: '#/components/responses/Error' }

  /parent-mode:
    post:
      operationId: startParentMode
      summary: Start parent mode on this device for 5 minutes
      description: |
        Errors, shared by every operation that verifies a PIN: 403 `pin_incorrect` with
        `attemptsLeft`, 429 `pin_locked` with `retryAfterSeconds` (from the fifth wrong try).
      x-access: device
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '200': { $ref: '#/components/responses/ParentMode' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endParentMode
      summary: End parent mode on this device
      x-access: device
      responses:
        '204': { description: Parent mode has ended. }
        default: { $ref: '#/components/responses/Error' }

  /pin:
    put:
      operationId: changePin
      summary: Change the PIN, and end parent mode on the other devices
      description: |
        `pinSalt` must be new. A request with the family's current `pinSalt` is a repeat: it
        succeeds if `pinHash` is the current PIN. Errors: `pin_incorrect`, `pin_locked`.
      x-access: parent
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPinHash, pinHash, pinSalt]
              properties:
                currentPinHash: { $ref: '#/components/schemas/PinHash' }
                pinHash: { $ref: '#/components/schemas/PinHash' }
                pinSalt: { $ref: '#/components/schemas/PinSalt' }
      responses:
        '204': { description: The PIN is changed. }
        default: { $ref: '#/components/responses/Error' }

  /settlements:
    post:
      operationId: createSettlement
      summary: Settle every unsettled entry of the family
      description: |
        Idempotent by `id`. Errors: 409 `log_changed` with `net` and `entryCount`; on an empty log,
        409 `already_settled` if entries were expected, otherwise 422 `nothing_to_settle`.
      x-access: parent
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, day, expectedNet, expectedEntryCount]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                day: { $ref: '#/components/schemas/Day' }
                expectedNet: { type: integer }
                expectedEntryCount: { type: integer, minimum: 0 }
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [settlement]
                properties:
                  settlement: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Error' }

  /redemptions:
    post:
      operationId: createRedemption
      summary: Redeem a reward from a child's balance
      description: |
        Idempotent by `id`, which becomes the entry's id. Verifies the PIN without starting parent
        mode. Approves the child's pending request for the reward, and clears a goal set on it.
        Errors: `pin_incorrect`, `pin_locked`; 404 `child_not_found`, `reward_not_found`,
        `request_not_found`; 409 `reward_changed` (archived, deleted, repriced or not for this
        child), `request_resolved`, `duplicate_id`; 422 `insufficient_balance` with `missingPoints`.
      x-access: device
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, childId, rewardId, expectedCost, utcOffsetMinutes, pinHash]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                childId: { $ref: '#/components/schemas/Id' }
                rewardId: { $ref: '#/components/schemas/Id' }
                expectedCost: { $ref: '#/components/schemas/Cost' }
                utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
                pinHash: { $ref: '#/components/schemas/PinHash' }
                requestId: { $ref: '#/components/schemas/NullableId' }
      responses:
        '200': { $ref: '#/components/responses/SettledEntry' }
        default: { $ref: '#/components/responses/Error' }

  /corrections:
    post:
      operationId: createCorrection
      summary: Reverse a settled entry, once, by appending an entry with the opposite points
      description: |
        Idempotent by `id`, which becomes the entry's id. Errors: 404 `entry_not_found`;
        409 `already_corrected`, `entry_not_settled`, `entry_not_correctable`, `duplicate_id`.
      x-access: parent
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, entryId, reason, utcOffsetMinutes]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                entryId: { $ref: '#/components/schemas/Id' }
                reason: { type: string, minLength: 1, maxLength: 140, pattern: '^[^\u0000]*$' }
                utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
      responses:
        '200': { $ref: '#/components/responses/SettledEntry' }
        default: { $ref: '#/components/responses/Error' }

  /recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Create a single-use recovery code, replacing the previous one
      description: 'Errors: `pin_incorrect`, `pin_locked`.'
      x-access: device
      requestBody: { $ref: '#/components/requestBodies/Pin' }
      responses:
        '201':
          description: The code. The server keeps only its hash.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [recoveryCode]
                properties:
                  recoveryCode: { $ref: '#/components/schemas/RecoveryCode' }
        default: { $ref: '#/components/responses/Error' }

  /recovery/pin:
    post:
      operationId: recoverPin
      summary: Set a new PIN with the recovery code
      description: |
        Uses up the code, clears this device's lockout and starts parent mode. Repeating the same
        request succeeds. Errors: 403 `recovery_code_invalid`.
      x-access: device
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [recoveryCode, pinHash, pinSalt]
              properties:
                recoveryCode: { $ref: '#/components/schemas/RecoveryCode' }
                pinHash: { $ref: '#/components/schemas/PinHash' }
                pinSalt: { $ref: '#/components/schemas/PinSalt' }
      responses:
        '200': { $ref: '#/components/responses/ParentMode' }
        default: { $ref: '#/components/responses/Error' }

  /recovery/join:
    post:
      operationId: recoverFamily
      summary: Set a new PIN and get credentials for a new device in parent mode
      description: |
        The device's first authenticated call uses up the code, so a lost reply can be retried and
        only one such device becomes a member. Errors: 403 `recovery_code_invalid`.
      x-access: anyone
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [recoveryCode, deviceLabel, pinHash, pinSalt]
              properties:
                recoveryCode: { $ref: '#/components/schemas/RecoveryCode' }
                deviceLabel: { $ref: '#/components/schemas/DeviceLabel' }
                pinHash: { $ref: '#/components/schemas/PinHash' }
                pinSalt: { $ref: '#/components/schemas/PinSalt' }
      responses:
        '201': { $ref: '#/components/responses/Credentials' }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}:
    delete:
      operationId: removeDevice
      summary: Remove a device, or leave the family, and revoke the current invite
      description: 'Errors: 404 `device_not_found`, 409 `last_device`.'
      x-access: parent
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The device is removed. }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: createMedia
      summary: Declare the photo or video of an entry that this device logged
      description: |
        `id` is the entry's `mediaId`. Repeatable; it turns `failed` back to `pending`.
        Errors: 403 `not_media_owner`; 404 `entry_not_found` (also for a deleted entry),
        `media_not_found`; 413 `media_too_large`; 422 `media_quota_exceeded`.
      x-access: device
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, entryId, type, sizeBytes]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                entryId: { $ref: '#/components/schemas/Id' }
                type: { type: string, enum: [photo, video] }
                sizeBytes: { type: integer, minimum: 1 }
                durationSec: { $ref: '#/components/schemas/DurationSec' }
      responses:
        '200':
          description: The media row.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [media]
                properties:
                  media: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }

  /media/{id}/content:
    put:
      operationId: uploadMediaContent
      summary: Upload the file, which sets `uploadState` to `uploaded`
      description: |
        The type is read from the bytes: JPEG for a photo, MP4 or QuickTime for a video. Repeating
        a finished upload changes nothing. Errors: 403 `not_media_owner`, 404 `media_not_found`,
        415 `unsupported_media_type`, 422 `media_size_mismatch`.
      x-access: device
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '204': { description: The file is stored. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getMediaContent
      summary: Download the file, or a byte range of it
      description: 'Errors: 404 `media_not_found`, 416 `range_not_satisfiable`.'
      x-access: device
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }

  /media/{id}/thumbnail:
    put:
      operationId: uploadMediaThumbnail
      summary: Upload the optional JPEG thumbnail, of at most 1 MiB, before the content
      description: |
        Repeating a finished upload changes nothing. Errors: 403 `not_media_owner`,
        404 `media_not_found`, 413 `media_too_large`, 415 `unsupported_media_type`,
        422 `media_quota_exceeded`.
      x-access: device
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '204': { description: The thumbnail is stored. }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getMediaThumbnail
      summary: Download the thumbnail
      description: 'Errors: 404 `media_not_found`, 416 `range_not_satisfiable`.'
      x-access: device
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    deviceId: { type: apiKey, in: header, name: X-Device-Id }
    deviceSecret: { type: apiKey, in: header, name: X-Device-Secret }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    InviteCode:
      name: code
      in: path
      required: true
      schema: { $ref: '#/components/schemas/InviteCode' }

  requestBodies:
    Pin:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [pinHash]
            properties:
              pinHash: { $ref: '#/components/schemas/PinHash' }
    File:
      content:
        image/jpeg: {}
        video/mp4: {}
        video/quicktime: {}
        application/octet-stream: {}

  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Credentials:
      description: The new device's credentials.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Credentials' }
    Invite:
      description: The invite.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Invite' }
    ParentMode:
      description: Parent mode has started.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [expiresInSeconds]
            properties:
              expiresInSeconds: { type: integer }
    SettledEntry:
      description: The new entry and its own settlement.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [entry, settlement]
            properties:
              entry: { $ref: '#/components/schemas/Entry' }
              settlement: { $ref: '#/components/schemas/Settlement' }
    File:
      description: The stored bytes.
      content:
        image/jpeg: {}
        video/mp4: {}
        video/quicktime: {}

  schemas:
    # Values

    Id:
      description: A UUID in lower case.
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    NullableId:
      type: [string, 'null']
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      description: ISO 8601 in UTC, from the year 1900. Responses always include milliseconds.
      type: string
      format: date-time
      pattern: '^(19|[2-9]\d)\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,3})?Z$'
    Day:
      description: A local calendar date.
      type: string
      format: date
      pattern: '^[1-9]'
    UtcOffsetMinutes:
      description: Local time minus UTC. New York in summer is -240.
      type: integer
      minimum: -840
      maximum: 840
    PinSalt:
      description: 16 random bytes in hex.
      type: string
      pattern: '^[0-9a-f]{32}$'
    PinHash:
      description: SHA-256 of `pinSalt + pin`, in hex.
      type: string
      pattern: '^[0-9a-f]{64}$'
    InviteCode: { type: string, pattern: '^[A-Za-z0-9]{32}$' }
    RecoveryCode:
      description: 24 Crockford base32 characters, in upper case and without separators.
      type: string
      pattern: '^[0-9A-HJKMNP-TV-Z]{24}$'
    FamilyName: { type: string, minLength: 1, maxLength: 40, pattern: '^[^\u0000]*$' }
    DeviceLabel: { type: string, minLength: 1, maxLength: 40, pattern: '^[^\u0000]*$' }
    Title: { type: string, minLength: 1, maxLength: 30, pattern: '^[^\u0000]*$' }
    Note: { type: [string, 'null'], maxLength: 140, pattern: '^[^\u0000]*$' }
    Icon:
      description: An emoji, or `icon:` followed by an Ionicons name.
      type: string
      minLength: 1
      maxLength: 64
      pattern: '^[^\u0000]*$'
    ChildName:
      description: Empty for an unnamed child.
      type: string
      maxLength: 20
      pattern: '^[^\u0000]*$'
    ChildColor: { type: string, enum: [peach, sky, lilac, mint, lemon, rose] }
    ChildIds:
      description: Empty means every child.
      type: array
      maxItems: 12
      uniqueItems: true
      items: { $ref: '#/components/schemas/Id' }
    CardKind: { type: string, enum: [deposit, fee] }
    CardPoints: { type: integer, minimum: 1, maximum: 999 }
    SignedCardPoints:
      description: Positive for a deposit and negative for a fee; otherwise `points_mismatch`.
      type: integer
      minimum: -999
      maximum: 999
    Cost: { type: integer, minimum: 1, maximum: 99999 }
    DailyLimit: { type: [integer, 'null'], minimum: 1, maximum: 99 }
    Weekdays:
      description: ISO weekdays, 1 (Monday) to 7. Empty means every day.
      type: array
      maxItems: 7
      uniqueItems: true
      items: { type: integer, minimum: 1, maximum: 7 }
    DurationSec:
      description: Null for a photo. 31 allows for a recorder that stops just after 30 seconds.
      type: [integer, 'null']
      minimum: 0
      maximum: 31
    LimitName:
      type: string
      enum:
        - opsPerBatch
        - jsonBytes
        - joinsPerInvite
        - cards
        - rewards
        - children
        - devices
        - unsettledEntries
        - mediaQuotaBytes
        - photoBytes
        - videoBytes
        - thumbnailBytes

    # Synced rows

    Family:
      type: object
      additionalProperties: false
      required: [id, name, pinSalt, createdAt, balance, lastSettledAt, hasRecoveryCode]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/FamilyName' }
        pinSalt: { $ref: '#/components/schemas/PinSalt' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        balance: { type: integer, description: The sum of all settled entries. }
        lastSettledAt:
          description: When the log was last settled. Redemptions and corrections do not count.
          oneOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
        hasRecoveryCode: { type: boolean }
    Child:
      type: object
      additionalProperties: false
      required: [id, name, icon, color, balance, goalRewardId, sortOrder, archived, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ChildName' }
        icon: { $ref: '#/components/schemas/Icon' }
        color: { $ref: '#/components/schemas/ChildColor' }
        balance: { type: integer, description: The sum of this child's settled entries. }
        goalRewardId: { $ref: '#/components/schemas/NullableId' }
        sortOrder: { type: integer }
        archived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Device:
      type: object
      additionalProperties: false
      required: [id, label, joinedAt, lastSeenAt, removed, childId, feesNeedPin]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { $ref: '#/components/schemas/DeviceLabel' }
        joinedAt: { $ref: '#/components/schemas/Timestamp' }
        lastSeenAt: { $ref: '#/components/schemas/Timestamp' }
        removed: { type: boolean }
        childId: { $ref: '#/components/schemas/NullableId' }
        feesNeedPin: { type: boolean }
    Card:
      type: object
      additionalProperties: false
      required:
        [
          id,
          title,
          kind,
          points,
          icon,
          sortOrder,
          archived,
          deleted,
          isUsed,
          updatedAt,
          childIds,
          dailyLimit,
          weekdays,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Title' }
        kind: { $ref: '#/components/schemas/CardKind' }
        points: { $ref: '#/components/schemas/CardPoints' }
        icon: { $ref: '#/components/schemas/Icon' }
        sortOrder: { type: integer }
        archived: { type: boolean }
        deleted: { type: boolean }
        isUsed: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        childIds: { $ref: '#/components/schemas/ChildIds' }
        dailyLimit: { $ref: '#/components/schemas/DailyLimit' }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
    Reward:
      type: object
      additionalProperties: false
      required: [id, title, cost, icon, sortOrder, archived, deleted, isUsed, updatedAt, childIds]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Title' }
        cost: { $ref: '#/components/schemas/Cost' }
        icon: { $ref: '#/components/schemas/Icon' }
        sortOrder: { type: integer }
        archived: { type: boolean }
        deleted: { type: boolean }
        isUsed: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        childIds: { $ref: '#/components/schemas/ChildIds' }
    Entry:
      type: object
      additionalProperties: false
      required:
        [
          id,
          childId,
          kind,
          sourceId,
          titleSnapshot,
          iconSnapshot,
          points,
          loggedAt,
          utcOffsetMinutes,
          receivedAt,
          deviceId,
          status,
          settlementId,
          mediaId,
          note,
          correctedEntryId,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [deposit, fee, redemption, correction] }
        sourceId: { $ref: '#/components/schemas/NullableId' }
        titleSnapshot: { $ref: '#/components/schemas/Title' }
        iconSnapshot: { $ref: '#/components/schemas/Icon' }
        points: { type: integer, description: Signed. }
        loggedAt: { $ref: '#/components/schemas/Timestamp' }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
        receivedAt: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [today, settled, deleted] }
        settlementId: { $ref: '#/components/schemas/NullableId' }
        mediaId: { $ref: '#/components/schemas/NullableId' }
        note: { $ref: '#/components/schemas/Note' }
        correctedEntryId: { $ref: '#/components/schemas/NullableId' }
    Settlement:
      type: object
      additionalProperties: false
      required: [id, sequence, settledAt, day, net, entryCount, balanceAfter, deviceId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sequence: { type: integer, minimum: 1, description: The order within the family. }
        settledAt: { $ref: '#/components/schemas/Timestamp' }
        day: { $ref: '#/components/schemas/Day' }
        net: { type: integer }
        entryCount: { type: integer, minimum: 1 }
        balanceAfter: { type: integer, description: The family's balance. }
        deviceId: { $ref: '#/components/schemas/Id' }
    Media:
      description: |
        The row goes with its entry: a device drops it when the entry's status becomes `deleted`.
        `type` and `sizeBytes` are null only when `media.fail` arrived before `createMedia`.
      type: object
      additionalProperties: false
      required: [id, entryId, day, type, sizeBytes, durationSec, uploadState]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entryId: { $ref: '#/components/schemas/Id' }
        day: { $ref: '#/components/schemas/Day' }
        type: { type: [string, 'null'], enum: [photo, video, null] }
        sizeBytes: { type: [integer, 'null'] }
        durationSec: { $ref: '#/components/schemas/DurationSec' }
        uploadState: { type: string, enum: [pending, uploaded, failed] }
    RewardRequest:
      type: object
      additionalProperties: false
      required: [id, childId, rewardId, status, requestedAt, resolvedAt, deviceId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        rewardId: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [pending, approved, declined, cancelled] }
        requestedAt: { $ref: '#/components/schemas/Timestamp' }
        resolvedAt:
          oneOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
        deviceId: { $ref: '#/components/schemas/Id' }

    # Responses

    Changes:
      description: Rows are in revision order. Only the page with `hasMore` false is consistent.
      type: object
      additionalProperties: false
      required:
        [
          cursor,
          hasMore,
          progress,
          lastProcessedOpId,
          family,
          children,
          devices,
          cards,
          rewards,
          entries,
          settlements,
          media,
          rewardRequests,
        ]
      properties:
        cursor: { type: string, description: Opaque. }
        hasMore: { type: boolean }
        progress:
          description: The page's last revision divided by the family's last revision.
          type: number
          minimum: 0
          maximum: 1
        lastProcessedOpId: { $ref: '#/components/schemas/NullableId' }
        family:
          description: Null when unchanged.
          oneOf: [{ $ref: '#/components/schemas/Family' }, { type: 'null' }]
        children: { type: array, items: { $ref: '#/components/schemas/Child' } }
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }
        cards: { type: array, items: { $ref: '#/components/schemas/Card' } }
        rewards: { type: array, items: { $ref: '#/components/schemas/Reward' } }
        entries: { type: array, items: { $ref: '#/components/schemas/Entry' } }
        settlements: { type: array, items: { $ref: '#/components/schemas/Settlement' } }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        rewardRequests: { type: array, items: { $ref: '#/components/schemas/RewardRequest' } }
    Credentials:
      type: object
      additionalProperties: false
      required: [familyId, deviceId, deviceSecret]
      properties:
        familyId: { $ref: '#/components/schemas/Id' }
        deviceId: { $ref: '#/components/schemas/Id' }
        deviceSecret: { type: string }
    Invite:
      type: object
      additionalProperties: false
      required: [code, url, expiresAt]
      properties:
        code: { $ref: '#/components/schemas/InviteCode' }
        url: { type: string, description: 'The `/join/{code}` page of this server.' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    OpResult:
      type: object
      additionalProperties: false
      required: [opId, status]
      properties:
        opId: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [applied, rejected] }
        code:
          description: Present when `status` is `rejected`.
          type: string
          enum:
            - invalid_op
            - unknown_op
            - parent_mode_required
            - pin_changed
            - duplicate_id
            - child_not_found
            - card_not_found
            - reward_not_found
            - entry_not_found
            - device_not_found
            - media_not_found
            - request_not_found
            - card_deleted
            - reward_deleted
            - card_in_use
            - reward_in_use
            - points_mismatch
            - entry_settled
            - undo_expired
            - last_child
            - request_exists
            - request_resolved
            - limit_exceeded
        limit: { $ref: '#/components/schemas/LimitName' }
        maximum: { type: integer }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - invalid_credentials
            - device_removed
            - parent_mode_required
            - pin_incorrect
            - pin_locked
            - recovery_code_invalid
            - not_found
            - child_not_found
            - reward_not_found
            - entry_not_found
            - device_not_found
            - media_not_found
            - request_not_found
            - invite_not_found
            - invite_expired
            - invite_revoked
            - invite_exhausted
            - cursor_invalid
            - duplicate_id
            - log_changed
            - already_settled
            - nothing_to_settle
            - reward_changed
            - insufficient_balance
            - request_resolved
            - already_corrected
            - entry_not_settled
            - entry_not_correctable
            - last_device
            - not_last_device
            - family_name_mismatch
            - not_media_owner
            - media_too_large
            - media_quota_exceeded
            - media_size_mismatch
            - unsupported_media_type
            - range_not_satisfiable
            - limit_exceeded
            - rate_limited
            - internal_error
            - service_unavailable
        message: { type: string, description: For developers. Not shown to users. }
        attemptsLeft: { type: integer }
        retryAfterSeconds: { type: integer }
        missingPoints: { type: integer }
        net: { type: integer }
        entryCount: { type: integer }
        limit: { $ref: '#/components/schemas/LimitName' }
        maximum: { type: integer }

    # Ops

    OpEnvelope:
      description: |
        An `Op`. The request needs only its `opId` to be valid. The rest is validated op by op, so
        that a malformed op is rejected alone.
      type: object
      additionalProperties: true
      required: [opId]
      properties:
        opId: { $ref: '#/components/schemas/Id' }
    Op:
      allOf:
        - type: object
          required: [opId, createdAt]
          properties:
            opId: { $ref: '#/components/schemas/Id' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
        - oneOf:
            - $ref: '#/components/schemas/EntryLogOp'
            - $ref: '#/components/schemas/EntryAddOp'
            - $ref: '#/components/schemas/EntryUndoOp'
            - $ref: '#/components/schemas/EntryDeleteOp'
            - $ref: '#/components/schemas/EntryAnnotateOp'
            - $ref: '#/components/schemas/EntryMoveOp'
            - $ref: '#/components/schemas/MediaFailOp'
            - $ref: '#/components/schemas/CardSaveOp'
            - $ref: '#/components/schemas/CardDeleteOp'
            - $ref: '#/components/schemas/CardReorderOp'
            - $ref: '#/components/schemas/RewardSaveOp'
            - $ref: '#/components/schemas/RewardDeleteOp'
            - $ref: '#/components/schemas/RewardReorderOp'
            - $ref: '#/components/schemas/ChildSaveOp'
            - $ref: '#/components/schemas/GoalSetOp'
            - $ref: '#/components/schemas/DeviceRenameOp'
            - $ref: '#/components/schemas/DeviceConfigureOp'
            - $ref: '#/components/schemas/RequestCreateOp'
            - $ref: '#/components/schemas/RequestCancelOp'
            - $ref: '#/components/schemas/RequestDeclineOp'
    IdPayload:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
    ReorderPayload:
      description: Unknown ids are ignored. Rows that are not listed follow, in their current order.
      type: object
      required: [orderedIds]
      properties:
        orderedIds: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
    EntryLogOp:
      description: |
        A tap. `points` must be a value that the card has been saved with. A fee from a device with
        `feesNeedPin` needs parent mode. A deleted card comes back archived.
      x-access: device
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: entry.log }
        payload:
          type: object
          required:
            [
              id,
              childId,
              sourceId,
              kind,
              titleSnapshot,
              iconSnapshot,
              points,
              loggedAt,
              utcOffsetMinutes,
            ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            childId: { $ref: '#/components/schemas/Id' }
            sourceId: { $ref: '#/components/schemas/Id' }
            kind: { $ref: '#/components/schemas/CardKind' }
            titleSnapshot: { $ref: '#/components/schemas/Title' }
            iconSnapshot: { $ref: '#/components/schemas/Icon' }
            points: { $ref: '#/components/schemas/SignedCardPoints' }
            loggedAt: { $ref: '#/components/schemas/Timestamp' }
            utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
            mediaId: { $ref: '#/components/schemas/NullableId' }
    EntryAddOp:
      description: One-off points (`sourceId` null), or a card for an earlier day.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: entry.add }
        payload:
          type: object
          required:
            [
              id,
              childId,
              sourceId,
              kind,
              titleSnapshot,
              iconSnapshot,
              points,
              loggedAt,
              utcOffsetMinutes,
            ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            childId: { $ref: '#/components/schemas/Id' }
            sourceId: { $ref: '#/components/schemas/NullableId' }
            kind: { $ref: '#/components/schemas/CardKind' }
            titleSnapshot: { $ref: '#/components/schemas/Title' }
            iconSnapshot: { $ref: '#/components/schemas/Icon' }
            points: { $ref: '#/components/schemas/SignedCardPoints' }
            loggedAt: { $ref: '#/components/schemas/Timestamp' }
            utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
            note: { $ref: '#/components/schemas/Note' }
    EntryUndoOp:
      description: Deletes an unsettled entry within 5 seconds of its creation.
      x-access: device
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: entry.undo }
        payload: { $ref: '#/components/schemas/IdPayload' }
    EntryDeleteOp:
      description: Deletes an unsettled entry.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: entry.delete }
        payload: { $ref: '#/components/schemas/IdPayload' }
    EntryAnnotateOp:
      description: Sets or clears the note of an unsettled entry.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: entry.annotate }
        payload:
          type: object
          required: [id, note]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            note: { $ref: '#/components/schemas/Note' }
    EntryMoveOp:
      description: Moves an unsettled entry to another child.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: entry.move }
        payload:
          type: object
          required: [id, childId]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            childId: { $ref: '#/components/schemas/Id' }
    MediaFailOp:
      description: |
        Reports this device's upload as failed and releases its quota, so that a further upload
        needs `createMedia` again. `id` is the entry's `mediaId`.
      x-access: device
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: media.fail }
        payload: { $ref: '#/components/schemas/IdPayload' }
    CardSaveOp:
      description: The last `updatedAt` wins. An omitted optional field is unchanged.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: card.save }
        payload:
          type: object
          required: [id, title, kind, points, icon, archived, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            title: { $ref: '#/components/schemas/Title' }
            kind: { $ref: '#/components/schemas/CardKind' }
            points: { $ref: '#/components/schemas/CardPoints' }
            icon: { $ref: '#/components/schemas/Icon' }
            archived: { type: boolean }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            childIds: { $ref: '#/components/schemas/ChildIds' }
            dailyLimit: { $ref: '#/components/schemas/DailyLimit' }
            weekdays: { $ref: '#/components/schemas/Weekdays' }
    CardDeleteOp:
      description: Leaves a tombstone for an unused card.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: card.delete }
        payload: { $ref: '#/components/schemas/IdPayload' }
    CardReorderOp:
      description: Changes `sortOrder` only.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: card.reorder }
        payload: { $ref: '#/components/schemas/ReorderPayload' }
    RewardSaveOp:
      description: The last `updatedAt` wins. An omitted optional field is unchanged.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: reward.save }
        payload:
          type: object
          required: [id, title, cost, icon, archived, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            title: { $ref: '#/components/schemas/Title' }
            cost: { $ref: '#/components/schemas/Cost' }
            icon: { $ref: '#/components/schemas/Icon' }
            archived: { type: boolean }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            childIds: { $ref: '#/components/schemas/ChildIds' }
    RewardDeleteOp:
      description: |
        Leaves a tombstone for an unused reward, clears its goals and declines its requests.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: reward.delete }
        payload: { $ref: '#/components/schemas/IdPayload' }
    RewardReorderOp:
      description: Changes `sortOrder` only.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: reward.reorder }
        payload: { $ref: '#/components/schemas/ReorderPayload' }
    ChildSaveOp:
      description: The last `updatedAt` wins. The last active child cannot be archived.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: child.save }
        payload:
          type: object
          required: [id, name, icon, color, archived, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { $ref: '#/components/schemas/ChildName' }
            icon: { $ref: '#/components/schemas/Icon' }
            color: { $ref: '#/components/schemas/ChildColor' }
            archived: { type: boolean }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
    GoalSetOp:
      description: Sets or clears the reward that a child saves for.
      x-access: device
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: goal.set }
        payload:
          type: object
          required: [childId, rewardId]
          properties:
            childId: { $ref: '#/components/schemas/Id' }
            rewardId: { $ref: '#/components/schemas/NullableId' }
    DeviceRenameOp:
      description: Changes a device's label.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: device.rename }
        payload:
          type: object
          required: [id, label]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            label: { $ref: '#/components/schemas/DeviceLabel' }
    DeviceConfigureOp:
      description: Assigns a device to a child, and sets whether its fees need parent mode.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: device.configure }
        payload:
          type: object
          required: [id, childId, feesNeedPin]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            childId: { $ref: '#/components/schemas/NullableId' }
            feesNeedPin: { type: boolean }
    RequestCreateOp:
      description: Asks for a reward. A child has at most one pending request for each reward.
      x-access: device
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: request.create }
        payload:
          type: object
          required: [id, childId, rewardId]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            childId: { $ref: '#/components/schemas/Id' }
            rewardId: { $ref: '#/components/schemas/Id' }
    RequestCancelOp:
      description: Withdraws a pending request.
      x-access: device
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: request.cancel }
        payload: { $ref: '#/components/schemas/IdPayload' }
    RequestDeclineOp:
      description: Declines a pending request.
      x-access: parent
      type: object
      required: [type, payload]
      properties:
        type: { type: string, const: request.decline }
        payload: { $ref: '#/components/schemas/IdPayload' }
