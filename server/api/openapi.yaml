openapi: 3.0.3
info:
  title: Salkım API
  version: 1.0.0
  description: |
    Accounts, focus history, presets and friends for the Salkım app.
    Every refusal has the `Error` body. A 429 carries `Retry-After`.
    Another user's resource is reported as one that does not exist.
security:
  - bearerAuth: []
paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Email a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '202': { description: Accepted. Known and unknown addresses get the same response. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signout:
    post:
      operationId: signOut
      summary: Revoke the token and close its WebSockets
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      summary: Read the profile; 404 `profile_required` before setup
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateProfile
      summary: Create the profile, or change the given fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete all rows, tokens and files of the account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/avatar:
    post:
      operationId: uploadAvatar
      summary: Replace the avatar with a JPEG, PNG or WebP image of at most 8 MiB and 25 megapixels
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [avatar]
              properties:
                avatar: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAvatar
      summary: Remove the avatar
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /avatars/{key}:
    get:
      operationId: getAvatar
      summary: Read an avatar by its unguessable key
      security: []
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: A 512 px JPEG.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportSessions
      summary: Stream all sessions as CSV
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /presets:
    get:
      operationId: listPresets
      summary: List presets in order
      responses:
        '200': { $ref: '#/components/responses/PresetList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPreset
      summary: Append a preset; idempotent on `id`
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PresetCreation' }
      responses:
        '200':
          description: A replay, or a deleted id. Nothing changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preset' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preset' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: reorderPresets
      summary: Reorder presets. Unknown ids are ignored; omitted presets follow in their current order.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PresetOrder' }
      responses:
        '200': { $ref: '#/components/responses/PresetList' }
        default: { $ref: '#/components/responses/Error' }
  /presets/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updatePreset
      summary: Replace the fields of a preset
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PresetFields' }
      responses:
        '200':
          description: Updated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preset' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePreset
      summary: Delete a preset and tombstone its id, also when the id is unknown
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /sessions:
    get:
      operationId: listSessions
      summary: List the sessions of at most 366 inclusive local dates, by `startedAt`
      parameters:
        - { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/LocalDate' } }
        - { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/LocalDate' } }
      responses:
        '200':
          description: The sessions and `historyVersion`, from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSession
      summary: Store a session; idempotent on `id`
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionUpload' }
      responses:
        '200':
          description: A replay, or a deleted id. Nothing changed; the total and the version are current.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryReceipt' }
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteSession
      summary: Delete a session and tombstone its id
      responses:
        '200':
          description: Deleted, on a replay too. An id that was never stored gives a null `dailyTotal`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /stats:
    get:
      operationId: getStats
      summary: List every non-zero daily total from the start of the previous period onward
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/StatsPeriod' } }
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The totals and `historyVersion`, from one snapshot.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Stats' }
        '304': { description: The ETag matches. }
        default: { $ref: '#/components/responses/Error' }
  /presence:
    put:
      operationId: updatePresence
      summary: Report the timer's state. An update older than the stored one is ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PresenceUpdate' }
      responses:
        '204': { description: Stored or ignored. }
        default: { $ref: '#/components/responses/Error' }
  /users:
    get:
      operationId: findUser
      summary: Find a user by exact username; 404 also when that user has blocked the caller
      parameters:
        - { name: username, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserSearchResult' }
        default: { $ref: '#/components/responses/Error' }
  /friends:
    get:
      operationId: listFriends
      summary: List friends, open requests and blocked users
      responses:
        '200':
          description: The four lists.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendLists' }
        default: { $ref: '#/components/responses/Error' }
  /friends/requests:
    post:
      operationId: createFriendRequest
      summary: Send a friend request. Two crossing requests become a friendship.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FriendRequest' }
      responses:
        '201':
          description: Sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendRequestResult' }
        default: { $ref: '#/components/responses/Error' }
  /friends/{id}/{action}:
    post:
      operationId: applyFriendAction
      summary: Change a friendship or a request
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: action, in: path, required: true, schema: { $ref: '#/components/schemas/FriendAction' } }
      responses:
        '204': { description: 'Applied, on a replay too.' }
        default: { $ref: '#/components/responses/Error' }
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Rank the caller and their friends, each in their own local dates
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/LeaderboardPeriod' } }
      responses:
        '200':
          description: Entries by rank.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Error' }
  /notices:
    get:
      operationId: listNotices
      summary: List the newest 100 notices
      responses:
        '200':
          description: Notices, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoticeList' }
        default: { $ref: '#/components/responses/Error' }
  /notices/read:
    post:
      operationId: markNoticesRead
      summary: Mark the given notices as read, or all when `ids` is absent
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoticeSelection' }
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    post:
      operationId: registerDevice
      summary: Register a device token for `GET /events`; idempotent
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: Registered. }
        default: { $ref: '#/components/responses/Error' }
  /devices/{token}:
    delete:
      operationId: unregisterDevice
      summary: Unregister a device token and close its WebSocket
      parameters:
        - { name: token, in: path, required: true, schema: { $ref: '#/components/schemas/DeviceToken' } }
      responses:
        '204': { description: Unregistered. }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      summary: Open the event WebSocket
      description: |
        The client's first message is an `EventStreamCredentials`, due within 5 seconds, with a registered
        `deviceToken`. Every server message is a `PushEvent`. Close code 4401 means that the credentials
        were refused or revoked.
      security: []
      responses:
        '101': { description: Switching protocols. }
        default: { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: The process is serving. }
    head:
      operationId: headHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: The process is serving. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness
      security: []
      responses:
        '204': { description: PostgreSQL is reachable and its schema is current. }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headReadiness
      summary: Readiness
      security: []
      responses:
        '204': { description: PostgreSQL is reachable and its schema is current. }
        '503': { description: Not ready. }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    User:
      description: The caller's profile.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    PresetList:
      description: Presets in order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PresetList' }
  schemas:
    ErrorCode:
      type: string
      description: |
        400: `invalid_request` (unparsable input), `invalid_code`. 401: `unauthorized`, `account_deleted`.
        404: `not_found`, `user_not_found`, `profile_required`. 405: `method_not_allowed`.
        409: `username_taken`, `preset_limit`, `request_already_sent`, `already_friends`, `friend_limit`,
        `request_not_open`, `user_blocked` (the caller has blocked that user).
        413: `body_too_large`, `image_too_large`. 415: `unsupported_image`.
        422: `invalid_field`, `invalid_email`, `invalid_username`, `invalid_session`, `clock_ahead`,
        `cannot_add_self`, `damaged_image`.
        429: `rate_limited`, `friend_request_limit`. 500: `internal`. 503: `unavailable`.
      enum:
        - invalid_request
        - invalid_code
        - unauthorized
        - account_deleted
        - not_found
        - user_not_found
        - profile_required
        - method_not_allowed
        - username_taken
        - preset_limit
        - request_already_sent
        - already_friends
        - friend_limit
        - request_not_open
        - user_blocked
        - body_too_large
        - image_too_large
        - unsupported_image
        - invalid_field
        - invalid_email
        - invalid_username
        - invalid_session
        - clock_ahead
        - cannot_add_self
        - damaged_image
        - rate_limited
        - friend_request_limit
        - internal
        - unavailable
    Error:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        field: { type: string }
    Language: { type: string, enum: [en, tr] }
    LocalDate: { type: string, format: date, example: '2027-01-11' }
    TimeZone: { type: string, minLength: 1, maxLength: 64, description: An IANA zone name. }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320, description: Trimmed and lower-cased by ASCII rules. }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32, description: Six digits; white space is ignored. }
    SignInResult:
      type: object
      required: [token, isNew, userId]
      properties:
        token: { type: string }
        isNew: { type: boolean, description: True until a profile is saved. }
        userId: { type: string, format: uuid }
    ProfileUpdate:
      type: object
      description: |
        The first update needs `username`, `displayName` and `timeZone`; `dailyGoalMin` defaults to 120 and
        `language` to `en`. Afterwards, absent fields keep their values.
      properties:
        username:
          type: string
          maxLength: 100
          description: 3 to 20 of a-z, 0-9 and _, after trimming, ASCII lower-casing and dropping a leading @.
        displayName:
          type: string
          maxLength: 200
          description: 2 to 30 code points after trimming and NFC normalization, with no control character.
        dailyGoalMin: { type: integer, minimum: 15, maximum: 960 }
        language: { $ref: '#/components/schemas/Language' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    AvatarUrl:
      type: string
      nullable: true
      description: A path on this server, `/avatars/{key}`.
    User:
      type: object
      required: [id, email, username, displayName, avatarUrl, dailyGoalMin, language, timeZone, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        username: { type: string }
        displayName: { type: string }
        avatarUrl: { $ref: '#/components/schemas/AvatarUrl' }
        dailyGoalMin: { type: integer }
        language: { $ref: '#/components/schemas/Language' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        createdAt: { type: string, format: date-time }
    PublicUser:
      type: object
      required: [id, username, displayName, avatarUrl]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        username: { type: string }
        displayName: { type: string }
        avatarUrl: { $ref: '#/components/schemas/AvatarUrl' }
    PresetFields:
      type: object
      required: [name, workMin, breakMin, longBreakMin, longEvery, rounds]
      properties:
        name:
          type: string
          maxLength: 200
          description: 1 to 40 code points after trimming and NFC normalization, with no control character.
        workMin: { type: integer, minimum: 1, maximum: 180 }
        breakMin: { type: integer, minimum: 0, maximum: 60 }
        longBreakMin: { type: integer, minimum: 0, maximum: 90 }
        longEvery: { type: integer, minimum: 1, maximum: 10 }
        rounds: { type: integer, minimum: 1, maximum: 20 }
    PresetCreation:
      allOf:
        - $ref: '#/components/schemas/PresetFields'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    Preset:
      allOf:
        - $ref: '#/components/schemas/PresetCreation'
        - type: object
          required: [ownerId, order]
          properties:
            ownerId: { type: string, format: uuid }
            order: { type: integer }
    PresetList:
      type: object
      required: [presets]
      properties:
        presets: { type: array, items: { $ref: '#/components/schemas/Preset' } }
    PresetOrder:
      type: object
      required: [ids]
      properties:
        ids: { type: array, maxItems: 100, items: { type: string, format: uuid } }
    Interval:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    SessionMode: { type: string, enum: [pomodoro, custom] }
    SessionSource: { type: string, enum: [live, recovered, offline] }
    SessionUpload:
      type: object
      required: [id, mode, startedAt, endedAt, focusSec, localDate, source]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/SessionMode' }
        presetId: { type: string, format: uuid, nullable: true, description: May name a deleted preset. }
        presetName: { type: string, maxLength: 200, nullable: true }
        startedAt: { type: string, format: date-time, description: In 2020 or later. }
        endedAt: { type: string, format: date-time, description: At most 5 minutes ahead of the server's clock. }
        focusSec: { type: integer, minimum: 1, maximum: 10800 }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        source: { $ref: '#/components/schemas/SessionSource' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        intervals:
          type: array
          maxItems: 1000
          description: |
            Ordered, disjoint, inside the session, and summing to `focusSec` within 1 second.
            When absent, `focusSec` seconds from `startedAt`.
          items: { $ref: '#/components/schemas/Interval' }
    Session:
      type: object
      required: [id, mode, presetId, presetName, startedAt, endedAt, focusSec, localDate, source, timeZone, intervals]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/SessionMode' }
        presetId: { type: string, format: uuid, nullable: true }
        presetName: { type: string, nullable: true }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        focusSec: { type: integer }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        source: { $ref: '#/components/schemas/SessionSource' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        intervals: { type: array, items: { $ref: '#/components/schemas/Interval' } }
    HistoryVersion:
      type: integer
      format: int64
      description: A per-user counter that rises with each change to sessions.
    SessionList:
      type: object
      required: [sessions, historyVersion]
      properties:
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }
        historyVersion: { $ref: '#/components/schemas/HistoryVersion' }
    DailyTotal:
      type: object
      required: [localDate, focusSec]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        focusSec: { type: integer, description: The length of the union of the date's focus intervals. }
    HistoryReceipt:
      type: object
      required: [dailyTotal, historyVersion]
      properties:
        dailyTotal:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/DailyTotal' }]
        historyVersion: { $ref: '#/components/schemas/HistoryVersion' }
    StatsPeriod: { type: string, enum: [day, week, month, year, fiveYears] }
    Stats:
      type: object
      required: [from, historyVersion, dailyTotals]
      properties:
        from: { $ref: '#/components/schemas/LocalDate' }
        historyVersion: { $ref: '#/components/schemas/HistoryVersion' }
        dailyTotals: { type: array, items: { $ref: '#/components/schemas/DailyTotal' } }
    PresenceState: { type: string, enum: [working, break, idle] }
    PresenceUpdate:
      type: object
      required: [state, since]
      properties:
        state: { $ref: '#/components/schemas/PresenceState' }
        since: { type: string, format: date-time }
        phaseEndsAt: { type: string, format: date-time, nullable: true, description: At most 185 minutes ahead. }
        isBackground: { type: boolean, description: 'When true, the presence is fresh until `phaseEndsAt`.' }
        sentAt: { type: string, format: date-time }
    Presence:
      type: object
      description: An expired or missing presence is reported as `idle`, with null times.
      required: [state, since, phaseEndsAt, expiresAt]
      properties:
        state: { $ref: '#/components/schemas/PresenceState' }
        since: { type: string, format: date-time, nullable: true }
        phaseEndsAt: { type: string, format: date-time, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true, description: When it turns idle without an update. }
    UserSearchResult:
      type: object
      required: [user]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
    FriendEntry:
      type: object
      required: [id, user, updatedAt]
      properties:
        id: { type: string, format: uuid, description: The friendship's id. }
        user: { $ref: '#/components/schemas/PublicUser' }
        updatedAt: { type: string, format: date-time }
        presence: { $ref: '#/components/schemas/Presence' }
    FriendLists:
      type: object
      required: [friends, incoming, outgoing, blocked]
      properties:
        friends: { type: array, items: { $ref: '#/components/schemas/FriendEntry' } }
        incoming: { type: array, items: { $ref: '#/components/schemas/FriendEntry' } }
        outgoing: { type: array, items: { $ref: '#/components/schemas/FriendEntry' } }
        blocked: { type: array, items: { $ref: '#/components/schemas/FriendEntry' } }
    FriendRequest:
      type: object
      required: [username]
      properties:
        username: { type: string, maxLength: 100 }
    FriendRequestResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [pending, accepted] }
    FriendAction: { type: string, enum: [accept, decline, cancel, remove, block, unblock] }
    LeaderboardPeriod: { type: string, enum: [day, week, month] }
    LeaderboardEntry:
      type: object
      required: [rank, user, focusSec]
      properties:
        rank: { type: integer, description: 'From 1, unique. Ties go to the earlier last session, then to the name.' }
        user: { $ref: '#/components/schemas/PublicUser' }
        focusSec: { type: integer }
    Leaderboard:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
    NoticeType: { type: string, enum: [request, accepted, removed] }
    Notice:
      type: object
      required: [id, type, fromUser, friendshipId, isRequestOpen, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NoticeType' }
        fromUser: { $ref: '#/components/schemas/PublicUser' }
        friendshipId: { type: string, format: uuid }
        isRequestOpen: { type: boolean }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NoticeList:
      type: object
      required: [notices, unreadCount]
      properties:
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        unreadCount: { type: integer }
    NoticeSelection:
      type: object
      properties:
        ids: { type: array, maxItems: 100, items: { type: string, format: uuid } }
    DeviceToken: { type: string, minLength: 1, maxLength: 200, pattern: '^[A-Za-z0-9._:-]+$' }
    DeviceRegistration:
      type: object
      required: [token]
      properties:
        token: { $ref: '#/components/schemas/DeviceToken' }
    EventStreamCredentials:
      type: object
      required: [token, deviceToken]
      properties:
        token: { type: string }
        deviceToken: { $ref: '#/components/schemas/DeviceToken' }
    PushEvent:
      type: object
      description: A hint to refetch. A missed event is not replayed.
      required: [type]
      properties:
        type:
          type: string
          enum: [friend_requested, friend_accepted, friend_removed, presence_changed, sessions_changed]
