openapi: 3.0.3
info:
  title: Lotside API
  version: 1.0.0
  description: >-
    Every operation needs a session token unless it declares an empty `security`. A resource of a
    location where the user has no membership is a 404. Money is in US dollars.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    head:
      operationId: probeHealth
      tags: [health]
      summary: Reachability probe for the app
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report that PostgreSQL answers
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signInWithPassword
      tags: [auth]
      summary: Sign in with a password. Codes are bad_credentials, account_locked and no_membership
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordSignInRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SignInResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/mfa:
    post:
      operationId: completeMfaChallenge
      tags: [auth]
      summary: Finish a password sign-in with an authenticator code or a recovery code
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MfaChallengeRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionToken' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the session
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reauthenticate:
    post:
      operationId: reauthenticate
      tags: [auth]
      summary: Confirm the password after a 403 reauthentication_required. A wrong password is a 403, never a 401
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReauthenticationRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/passkey/options:
    post:
      operationId: startPasskeySignIn
      tags: [auth]
      summary: Start a discoverable passkey sign-in
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PasskeyChallenge' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/passkey/verify:
    post:
      operationId: completePasskeySignIn
      tags: [auth]
      summary: Finish a passkey sign-in, which needs no MFA code
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasskeyResponse' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionToken' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/passkey/register/options:
    post:
      operationId: startPasskeyRegistration
      tags: [auth]
      summary: Start adding a passkey. Needs a recent authentication
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PasskeyChallenge' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/passkey/register:
    post:
      operationId: completePasskeyRegistration
      tags: [auth]
      summary: Finish adding a passkey
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasskeyResponse' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Passkey' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password/forgot:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Mail a reset link. The answer is the same for every address
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /account/reset-password:
    get:
      operationId: showPasswordResetPage
      tags: [auth]
      summary: The page that a mailed reset link opens
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkToken'
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '4XX': { $ref: '#/components/responses/ErrorPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: submitPasswordResetPage
      tags: [auth]
      summary: Set a new password from the reset page
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            { schema: { $ref: '#/components/schemas/AccountForm' } }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '4XX': { $ref: '#/components/responses/ErrorPage' }
        default: { $ref: '#/components/responses/Failure' }
  /account/accept-invitation:
    get:
      operationId: showInvitationPage
      tags: [auth]
      summary: The page that a mailed invitation opens
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkToken'
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '4XX': { $ref: '#/components/responses/ErrorPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: submitInvitationPage
      tags: [auth]
      summary: Accept an invitation
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            { schema: { $ref: '#/components/schemas/AccountForm' } }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '4XX': { $ref: '#/components/responses/ErrorPage' }
        default: { $ref: '#/components/responses/Failure' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      tags: [auth]
      summary: Associate this domain with the iOS app
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/JsonObject' } }
        default: { $ref: '#/components/responses/Failure' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      tags: [auth]
      summary: Associate this domain with the Android app
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/JsonObjectList' } }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Get the user with their memberships
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Profile' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change the display name or preferences
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ProfilePatch' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/User' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      tags: [profile]
      summary: Change the password and end the other sessions
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordChangeRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/mfa/enrollment:
    post:
      operationId: startMfaEnrollment
      tags: [profile]
      summary: Create an authenticator secret. Needs a recent authentication
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MfaEnrollment' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/mfa:
    post:
      operationId: completeMfaEnrollment
      tags: [profile]
      summary: Confirm the secret with a code
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MfaCodeRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RecoveryCodes' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMfa
      tags: [profile]
      summary: Remove MFA. Needs a recent authentication
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/passkeys:
    get:
      operationId: listPasskeys
      tags: [profile]
      summary: List the user's passkeys
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PasskeyList' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      tags: [profile]
      summary: Remove a passkey. Needs a recent authentication
      parameters:
        - $ref: '#/components/parameters/PasskeyId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}:
    put:
      operationId: updateLocationDetails
      tags: [locations]
      summary: Replace the location's details. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LocationDetails' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Location' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/finance-settings:
    put:
      operationId: updateFinanceDefaults
      tags: [locations]
      summary: Replace the tax rate and finance settings. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FinanceDefaults' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Location' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/disclaimers:
    get:
      operationId: listDisclaimers
      tags: [locations]
      summary: List the location's disclaimers
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DisclaimerList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createDisclaimer
      tags: [locations]
      summary: Add a disclaimer. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DisclaimerRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Disclaimer' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/disclaimers/{disclaimerId}:
    put:
      operationId: updateDisclaimer
      tags: [locations]
      summary: Replace a disclaimer. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/DisclaimerId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DisclaimerRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Disclaimer' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteDisclaimer
      tags: [locations]
      summary: Delete a disclaimer. Admins only. One in use is a 409 disclaimer_in_use
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/DisclaimerId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/members:
    get:
      operationId: getTeam
      tags: [team]
      summary: List members and open invitations. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Team' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/members/{userId}:
    put:
      operationId: changeMemberRole
      tags: [team]
      summary: Change a role. Admins only. Demoting the last admin is a 422 last_admin
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/UserId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RoleRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMember
      tags: [team]
      summary: Remove a member. Admins only. Removing the last admin is a 422 last_admin
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/UserId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/invitations:
    post:
      operationId: createInvitation
      tags: [team]
      summary: Invite an email address. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/InvitationRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Invitation' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/invitations/{invitationId}/resend:
    post:
      operationId: resendInvitation
      tags: [team]
      summary: Mail an invitation again. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/InvitationId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/invitations/{invitationId}:
    delete:
      operationId: deleteInvitation
      tags: [team]
      summary: Withdraw an invitation. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/InvitationId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/vehicles:
    get:
      operationId: listVehicles
      tags: [vehicles]
      summary: List or search vehicles
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/Status'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Sort'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/VehiclePage' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/changes:
    get:
      operationId: listVehicleChanges
      tags: [vehicles]
      summary: List the vehicles of every status that changed after a sequence, in sequence order
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/AfterSequence'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/VehiclePage' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/next-stock-number:
    get:
      operationId: suggestStockNumber
      tags: [vehicles]
      summary: Continue the location's own stock numbering
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/ConditionFilter'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/StockNumberSuggestion' } }
        default: { $ref: '#/components/responses/Failure' }
  /decode/{vin}:
    get:
      operationId: decodeVin
      tags: [vehicles]
      summary: Decode a VIN
      parameters:
        - $ref: '#/components/parameters/Vin'
        - $ref: '#/components/parameters/LocationFilter'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DecodedVin' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles:
    post:
      operationId: createVehicle
      tags: [vehicles]
      summary: Create a draft. A 409 is duplicate_vin or duplicate_stock_number, with vehicle
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/NewVehicle' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}:
    get:
      operationId: getVehicle
      tags: [vehicles]
      summary: Get a vehicle
      parameters:
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Vehicle' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateVehicle
      tags: [vehicles]
      summary: Edit fields. A stale baseVersion is a 409 version_conflict, with vehicle and changedFields
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VehicleUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/publish:
    post:
      operationId: publishVehicle
      tags: [vehicles]
      summary: Draft to published. Missing fields are a 422 not_publishable
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/unpublish:
    post:
      operationId: unpublishVehicle
      tags: [vehicles]
      summary: Published to draft
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/sell:
    post:
      operationId: sellVehicle
      tags: [vehicles]
      summary: Published to sold
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/archive:
    post:
      operationId: archiveVehicle
      tags: [vehicles]
      summary: Any status to archived
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/restore:
    post:
      operationId: restoreVehicle
      tags: [vehicles]
      summary: Archived to draft
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedVehicle' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/photos:
    get:
      operationId: listPhotos
      tags: [photos]
      summary: List photos by position
      parameters:
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PhotoList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: uploadPhoto
      tags: [photos]
      summary: Append a photo. The 61st is a 422 photo_limit
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Photo' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/photos/order:
    put:
      operationId: reorderPhotos
      tags: [photos]
      summary: Reorder photos. Unknown ids are ignored, and omitted photos follow the listed ones
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PhotoOrder' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PhotoList' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/photos/{photoId}:
    delete:
      operationId: deletePhoto
      tags: [photos]
      summary: Delete a photo. A published vehicle's last one is a 422 must_stay_publishable
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/PhotoId'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /media/{category}/{fileName}:
    get:
      operationId: getMediaFile
      tags: [photos]
      summary: Download an immutable file by its unguessable name
      security: []
      parameters:
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/FileName'
      responses:
        '200':
          description: OK
          content: { '*/*': {} }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/activity:
    get:
      operationId: listLocationActivity
      tags: [reports]
      summary: List the location's changes, newest first
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ActivityPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/activity:
    get:
      operationId: listVehicleActivity
      tags: [reports]
      summary: List the vehicle's changes, newest first
      parameters:
        - $ref: '#/components/parameters/VehicleId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ActivityPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/statistics:
    get:
      operationId: getLocationStatistics
      tags: [reports]
      summary: Get the dashboard figures that need sold and archived vehicles
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LocationStatistics' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/imports:
    post:
      operationId: createImport
      tags: [imports]
      summary: Preview or start an import. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/DryRun'
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } }
        '202':
          description: Accepted
          content:
            application/json: { schema: { $ref: '#/components/schemas/StartedImport' } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listImports
      tags: [imports]
      summary: List the latest imports, newest first. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportList' } }
        default: { $ref: '#/components/responses/Failure' }
  /imports/{importId}:
    get:
      operationId: getImport
      tags: [imports]
      summary: Get an import's progress. Admins only
      parameters:
        - $ref: '#/components/parameters/ImportId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportProgress' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/export:
    get:
      operationId: exportVehicles
      tags: [imports]
      summary: Download the location's vehicles as CSV
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content: { 'text/csv': {} }
        default: { $ref: '#/components/responses/Failure' }
  /feed:
    get:
      operationId: getFeed
      tags: [feed]
      summary: List What's New items, newest first
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Feed' } }
        default: { $ref: '#/components/responses/Failure' }
  /feed/read:
    post:
      operationId: markFeedRead
      tags: [feed]
      summary: Mark every item as read
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/website:
    get:
      operationId: getWebsite
      tags: [website]
      summary: Get the public addresses and the webhook. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Website' } }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/webhook:
    put:
      operationId: saveWebhook
      tags: [website]
      summary: Set the webhook address. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WebhookRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Webhook' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteWebhook
      tags: [website]
      summary: Remove the webhook. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /locations/{locationId}/webhook/test:
    post:
      operationId: sendTestWebhook
      tags: [website]
      summary: Send a test event now. Admins only
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/WebhookDelivery' } }
        default: { $ref: '#/components/responses/Failure' }
  /vehicles/{vehicleId}/listing:
    get:
      operationId: getListingStatus
      tags: [website]
      summary: Say where a vehicle is listed, and what keeps it out of a channel
      parameters:
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ListingStatus' } }
        default: { $ref: '#/components/responses/Failure' }
  /public/locations/{locationId}:
    get:
      operationId: getPublicLocation
      tags: [public]
      summary: Get the location's contact details and finance settings
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PublicLocation' } }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }
  /public/locations/{locationId}/vehicles:
    get:
      operationId: listListings
      tags: [public]
      summary: List published vehicles
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ListingPage' } }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }
  /public/locations/{locationId}/vehicles/{vehicleId}:
    get:
      operationId: getListing
      tags: [public]
      summary: Get a published vehicle
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Listing' } }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }
  /public/locations/{locationId}/events:
    get:
      operationId: streamListingEvents
      tags: [public]
      summary: Server-sent events, one for each change of a listing
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content: { 'text/event-stream': {} }
        default: { $ref: '#/components/responses/Failure' }
  /public/locations/{locationId}/feeds/google.csv:
    get:
      operationId: getGoogleFeed
      tags: [public]
      summary: Google Vehicle Ads feed
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content: { 'text/csv': {} }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }
  /public/locations/{locationId}/feeds/meta.csv:
    get:
      operationId: getMetaFeed
      tags: [public]
      summary: Meta automotive inventory feed
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
      responses:
        '200':
          description: OK
          content: { 'text/csv': {} }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{locationId}:
    get:
      operationId: showLocationPage
      tags: [public]
      summary: The location's listing page
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '304': { description: Not modified }
        '404': { $ref: '#/components/responses/ErrorPage' }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{locationId}/{vehicleId}:
    get:
      operationId: showVehiclePage
      tags: [public]
      summary: A vehicle's listing page
      security: []
      parameters:
        - $ref: '#/components/parameters/LocationId'
        - $ref: '#/components/parameters/VehicleId'
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '304': { description: Not modified }
        '404': { $ref: '#/components/responses/ErrorPage' }
        '410': { $ref: '#/components/responses/ErrorPage' }
        default: { $ref: '#/components/responses/Failure' }
  /assets/{fileName}:
    get:
      operationId: getPageAsset
      tags: [public]
      summary: A style sheet or script of the listing pages
      security: []
      parameters:
        - $ref: '#/components/parameters/FileName'
      responses:
        '200':
          description: OK
          content: { '*/*': {} }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Failure' }
  /ws:
    get:
      operationId: openSocket
      tags: [realtime]
      summary: Upgrade to a WebSocket, whose first message carries the session token. See SocketRequest and SocketEvent
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Failure' }
  /updates/manifest:
    get:
      operationId: getUpdateManifest
      tags: [updates]
      summary: The latest app update, by the Expo Updates protocol v1
      security: []
      parameters:
        - $ref: '#/components/parameters/ExpoPlatform'
        - $ref: '#/components/parameters/ExpoRuntimeVersion'
        - $ref: '#/components/parameters/ExpoCurrentUpdateId'
      responses:
        '200':
          description: OK
          content: { 'multipart/mixed': {} }
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    LocationId:
      { name: locationId, in: path, required: true, schema: { type: string, format: uuid } }
    VehicleId: { name: vehicleId, in: path, required: true, schema: { type: string, format: uuid } }
    PhotoId: { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
    DisclaimerId:
      { name: disclaimerId, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    InvitationId:
      { name: invitationId, in: path, required: true, schema: { type: string, format: uuid } }
    PasskeyId: { name: passkeyId, in: path, required: true, schema: { type: string, format: uuid } }
    ImportId: { name: importId, in: path, required: true, schema: { type: string, format: uuid } }
    Vin: { name: vin, in: path, required: true, schema: { type: string } }
    Category: { name: category, in: path, required: true, schema: { type: string } }
    FileName: { name: fileName, in: path, required: true, schema: { type: string } }
    Status:
      name: status
      in: query
      description: Comma-separated statuses. Omitted or empty means every status.
      schema: { type: string }
      x-go-type-skip-optional-pointer: true
    Query:
      name: q
      in: query
      description: Words that must each occur in the stock number, VIN, year, make, model or trim.
      schema: { type: string, maxLength: 200 }
      x-go-type-skip-optional-pointer: true
      x-oapi-codegen-extra-tags: { binding: 'max=200' }
    Sort:
      {
        name: sort,
        in: query,
        schema: { $ref: '#/components/schemas/VehicleSort' },
        x-oapi-codegen-extra-tags: { binding: 'omitnil,enum' },
      }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500, default: 50 }
      x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=500' }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string }
      x-go-type-skip-optional-pointer: true
    AfterSequence:
      name: afterSequence
      in: query
      schema: { type: integer, format: int64, minimum: 0, default: 0 }
      x-go-type-skip-optional-pointer: true
      x-oapi-codegen-extra-tags: { binding: 'min=0' }
    ConditionFilter:
      {
        name: condition,
        in: query,
        schema: { $ref: '#/components/schemas/Condition' },
        x-oapi-codegen-extra-tags: { binding: 'omitempty,enum' },
      }
    LocationFilter: { name: locationId, in: query, schema: { type: string, format: uuid } }
    DryRun:
      { name: dryRun, in: query, schema: { type: boolean }, x-go-type-skip-optional-pointer: true }
    LinkToken:
      { name: token, in: query, schema: { type: string }, x-go-type-skip-optional-pointer: true }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        A repeated request with the same key succeeds and changes nothing. A different request with
        one of the user's earlier keys gets 422 `idempotency_key_reused`.
      schema: { type: string, maxLength: 200 }
      x-go-type-skip-optional-pointer: true
      x-oapi-codegen-extra-tags: { binding: 'max=200' }
    ExpoPlatform:
      {
        name: expo-platform,
        in: header,
        required: true,
        schema: { $ref: '#/components/schemas/Platform' },
        x-oapi-codegen-extra-tags: { binding: 'enum' },
      }
    ExpoRuntimeVersion:
      {
        name: expo-runtime-version,
        in: header,
        required: true,
        schema: { type: string },
        x-oapi-codegen-extra-tags: { binding: 'max=200' },
      }
    ExpoCurrentUpdateId:
      name: expo-current-update-id
      in: header
      schema: { type: string, format: uuid }

  responses:
    Failure:
      description: >-
        400 malformed, 401 no session, 403 role too low, 404 missing, 409 conflict, 413 too large,
        415 wrong media type, 422 rule broken, 429 too many requests, 5xx try again
      content:
        application/json: { schema: { $ref: '#/components/schemas/Error' } }
        text/html: {}
    Page:
      description: A page for a browser
      content: { text/html: {} }
    ErrorPage:
      description: A page that explains the error, or an Error for a malformed request
      content:
        text/html: {}
        application/json: { schema: { $ref: '#/components/schemas/Error' } }

  schemas:
    # Values
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields:
          type: object
          description: An error code for each invalid field.
          additionalProperties: { type: string }
          x-go-type-skip-optional-pointer: true
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        changedFields: { type: array, items: { $ref: '#/components/schemas/ChangedField' } }
    JsonObject: { type: object, x-go-type: json.RawMessage }
    JsonObjectList: { type: array, items: { $ref: '#/components/schemas/JsonObject' } }
    Name:
      {
        type: string,
        minLength: 1,
        maxLength: 200,
        x-oapi-codegen-extra-tags: { binding: 'notblank,max=200' },
      }
    ShortText:
      {
        type: string,
        nullable: true,
        maxLength: 200,
        x-oapi-codegen-extra-tags: { binding: 'omitnil,max=200' },
      }
    LongText:
      {
        type: string,
        nullable: true,
        maxLength: 10000,
        x-oapi-codegen-extra-tags: { binding: 'omitnil,max=10000' },
      }
    Money:
      type: number
      description: Dollars, with at most two decimals. The binding tag counts cents.
      minimum: 0
      x-go-type: money.Cents
      x-go-type-import: { path: lotside/internal/money }
      x-oapi-codegen-extra-tags: { binding: 'min=0,max=1000000000' }
    Price:
      type: number
      nullable: true
      description: Dollars, with at most two decimals. The binding tag counts cents.
      minimum: 0
      maximum: 10000000
      x-go-type: money.Cents
      x-go-type-import: { path: lotside/internal/money }
      x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=1000000000' }
    Percentage:
      {
        type: number,
        format: double,
        minimum: 0,
        maximum: 100,
        x-oapi-codegen-extra-tags: { binding: 'min=0,max=100' },
      }
    OptionalDate:
      type: string
      format: date
      nullable: true
      x-go-type: calendar.Date
      x-go-type-import: { path: lotside/internal/calendar }
      x-oapi-codegen-extra-tags: { binding: 'omitnil,date' }
    Role:
      {
        type: string,
        enum: [inventory, sales_manager, admin],
        x-oapi-codegen-extra-tags: { binding: 'enum' },
      }
    Condition:
      {
        type: string,
        enum: [new, used, certified],
        x-go-type-skip-optional-pointer: true,
        x-oapi-codegen-extra-tags: { binding: 'omitempty,enum' },
      }
    VehicleStatus: { type: string, enum: [draft, published, sold, archived] }
    VehicleSort: { type: string, enum: [newest, oldest, price, mileage], default: newest }
    ThemePreference:
      {
        type: string,
        enum: [system, light, dark],
        x-oapi-codegen-extra-tags: { binding: 'omitnil,enum' },
      }
    Platform: { type: string, enum: [ios, android] }

    # Accounts
    PasswordSignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Name' }
        password: { type: string, x-oapi-codegen-extra-tags: { binding: 'required' } }
    SignInResult:
      type: object
      description: Either token, or mfaRequired with challengeId.
      properties:
        token: { type: string, x-go-type-skip-optional-pointer: true }
        mfaRequired: { type: boolean, x-go-type-skip-optional-pointer: true }
        challengeId: { type: string, format: uuid }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    MfaChallengeRequest:
      type: object
      required: [challengeId, code]
      properties:
        challengeId: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/Name' }
    MfaCodeRequest:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Name' }
    MfaEnrollment:
      type: object
      required: [secret, otpauthUrl]
      properties:
        secret: { type: string }
        otpauthUrl: { type: string }
    RecoveryCodes:
      type: object
      required: [recoveryCodes]
      properties:
        recoveryCodes: { type: array, items: { type: string } }
    ReauthenticationRequest:
      type: object
      required: [password]
      properties:
        password: { type: string, x-oapi-codegen-extra-tags: { binding: 'required' } }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Name' }
    PasswordChangeRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, x-oapi-codegen-extra-tags: { binding: 'required' } }
        newPassword: { type: string, x-oapi-codegen-extra-tags: { binding: 'required' } }
    AccountForm:
      type: object
      required: [token]
      properties:
        token: { type: string }
        displayName: { type: string, x-go-type-skip-optional-pointer: true }
        password: { type: string, x-go-type-skip-optional-pointer: true }
    PasskeyChallenge:
      type: object
      description: options holds WebAuthn's creation or request options in their JSON form.
      required: [challengeId, options]
      properties:
        challengeId: { type: string, format: uuid }
        options: { $ref: '#/components/schemas/JsonObject' }
    PasskeyResponse:
      type: object
      required: [challengeId, credential]
      properties:
        challengeId: { type: string, format: uuid }
        credential: { $ref: '#/components/schemas/JsonObject' }
    Passkey:
      type: object
      required: [id, name, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, nullable: true }
    PasskeyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
    User:
      type: object
      required:
        [id, email, displayName, mfaEnrolled, passkeyCount, passkeyPromptDismissed, themePref]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        mfaEnrolled: { type: boolean }
        passkeyCount: { type: integer }
        passkeyPromptDismissed: { type: boolean }
        themePref: { $ref: '#/components/schemas/ThemePreference' }
    ProfilePatch:
      type: object
      properties:
        displayName:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            x-oapi-codegen-extra-tags: { binding: 'omitnil,notblank,max=200' },
          }
        passkeyPromptDismissed: { type: boolean }
        themePref: { $ref: '#/components/schemas/ThemePreference' }
    Membership:
      type: object
      required: [role, location]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        location: { $ref: '#/components/schemas/Location' }
    Profile:
      type: object
      required: [user, memberships]
      properties:
        user: { $ref: '#/components/schemas/User' }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }

    # Locations
    LocationDetails:
      type: object
      required: [name, city, timezone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        city: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/ShortText' }
        streetAddress: { $ref: '#/components/schemas/ShortText' }
        region: { $ref: '#/components/schemas/ShortText' }
        postalCode: { $ref: '#/components/schemas/ShortText' }
        latitude:
          {
            type: number,
            format: double,
            nullable: true,
            x-oapi-codegen-extra-tags: { binding: 'omitnil,min=-90,max=90' },
          }
        longitude:
          {
            type: number,
            format: double,
            nullable: true,
            x-oapi-codegen-extra-tags: { binding: 'omitnil,min=-180,max=180' },
          }
        storeCode: { $ref: '#/components/schemas/ShortText' }
        vehicleUrlTemplate:
          type: string
          nullable: true
          description: The address of the dealer's own vehicle pages, with {vin}, {stockNumber} or {id}.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=2000' }
    PaymentRounding:
      { type: string, enum: [cent, dollar], x-oapi-codegen-extra-tags: { binding: 'enum' } }
    TradeTaxCredit:
      type: string
      description: How much of a trade's value is deducted from the taxable amount.
      enum: [full, none, capped, new_only]
      x-oapi-codegen-extra-tags: { binding: 'enum' }
    FinanceSettings:
      type: object
      required:
        [
          allowedTermsMonths,
          defaultTermMonths,
          defaultAprPct,
          docFee,
          taxOnFees,
          roundTo,
          tradeTaxCredit,
        ]
      properties:
        allowedTermsMonths:
          type: array
          minItems: 1
          maxItems: 12
          items: { type: integer, minimum: 1, maximum: 180 }
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=12,unique,dive,min=1,max=180' }
        defaultTermMonths: { type: integer }
        defaultAprPct: { $ref: '#/components/schemas/Percentage' }
        docFee: { $ref: '#/components/schemas/Money' }
        taxOnFees: { type: boolean }
        roundTo: { $ref: '#/components/schemas/PaymentRounding' }
        tradeTaxCredit: { $ref: '#/components/schemas/TradeTaxCredit' }
        tradeTaxCreditCap: { $ref: '#/components/schemas/Price' }
    FinanceDefaults:
      type: object
      required: [taxRatePct, financeSettings]
      properties:
        taxRatePct: { $ref: '#/components/schemas/Percentage' }
        financeSettings: { $ref: '#/components/schemas/FinanceSettings' }
    Location:
      allOf:
        - { $ref: '#/components/schemas/LocationDetails' }
        - { $ref: '#/components/schemas/FinanceDefaults' }
        - type: object
          required: [id, disclaimers]
          properties:
            id: { type: string, format: uuid }
            disclaimers: { type: array, items: { $ref: '#/components/schemas/Disclaimer' } }
    DisclaimerRequest:
      type: object
      required: [title, text]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        text:
          {
            type: string,
            minLength: 1,
            maxLength: 10000,
            x-oapi-codegen-extra-tags: { binding: 'notblank,max=10000' },
          }
    Disclaimer:
      type: object
      required: [id, locationId, title, text]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        title: { type: string }
        text: { type: string }
    DisclaimerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Disclaimer' } }
    Member:
      type: object
      required: [userId, email, displayName, role]
      properties:
        userId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    Invitation:
      type: object
      required: [id, email, role, createdAt, isExpired]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        createdAt: { type: string, format: date-time }
        isExpired:
          type: boolean
          description: True after 7 days, or once the inviter is no longer an admin. A resend renews it.
    InvitationRequest:
      type: object
      required: [email, role]
      properties:
        email: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
    RoleRequest:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    Team:
      type: object
      required: [members, invitations]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }

    # Vehicles
    VehicleFields:
      type: object
      description: The fields that a user edits.
      properties:
        stockNumber:
          {
            type: string,
            maxLength: 200,
            x-go-type-skip-optional-pointer: true,
            x-oapi-codegen-extra-tags: { binding: 'max=200' },
          }
        stockDate:
          type: string
          format: date
          x-go-type: calendar.Date
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: 'omitempty,date' }
        condition: { $ref: '#/components/schemas/Condition' }
        year:
          {
            type: integer,
            nullable: true,
            minimum: 1886,
            maximum: 2100,
            x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1886,max=2100' },
          }
        make: { $ref: '#/components/schemas/ShortText' }
        model: { $ref: '#/components/schemas/ShortText' }
        trim: { $ref: '#/components/schemas/ShortText' }
        body: { $ref: '#/components/schemas/ShortText' }
        engine: { $ref: '#/components/schemas/ShortText' }
        drivetrain: { $ref: '#/components/schemas/ShortText' }
        transmission: { $ref: '#/components/schemas/ShortText' }
        fuel: { $ref: '#/components/schemas/ShortText' }
        extColor: { $ref: '#/components/schemas/ShortText' }
        intColor: { $ref: '#/components/schemas/ShortText' }
        mileage:
          {
            type: integer,
            nullable: true,
            minimum: 0,
            maximum: 9999999,
            x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=9999999' },
          }
        listPrice: { $ref: '#/components/schemas/Price' }
        msrp: { $ref: '#/components/schemas/Price' }
        dealerCost:
          type: number
          nullable: true
          description: Absent when it is not set, and always for the inventory role.
          minimum: 0
          maximum: 10000000
          x-go-type: money.Cents
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=1000000000' }
        specialPrice: { $ref: '#/components/schemas/Price' }
        specialStart: { $ref: '#/components/schemas/OptionalDate' }
        specialEnd: { $ref: '#/components/schemas/OptionalDate' }
        disclaimerIds:
          type: array
          maxItems: 50
          items: { type: string, format: uuid }
          x-go-name: DisclaimerIDs
          x-go-type: database.UUIDList
          x-go-type-import: { path: lotside/internal/database }
          x-omitempty: false
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: 'max=50' }
        disclaimerText: { $ref: '#/components/schemas/LongText' }
        description: { $ref: '#/components/schemas/LongText' }
        internalNote: { $ref: '#/components/schemas/LongText' }
    VehicleState:
      type: object
      description: The fields that the server maintains.
      required:
        [
          id,
          locationId,
          vin,
          status,
          version,
          changeSequence,
          photoCount,
          thumbnailUrl,
          createdAt,
          updatedAt,
          updatedBy,
          publishedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        vin: { type: string }
        status: { $ref: '#/components/schemas/VehicleStatus' }
        version: { type: integer, description: Rises on a field edit or a status change. }
        changeSequence: { type: integer, format: int64 }
        photoCount: { type: integer }
        thumbnailUrl: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        updatedBy: { type: string, description: A display name. }
        publishedAt: { type: string, format: date-time, nullable: true }
    Vehicle:
      allOf:
        - { $ref: '#/components/schemas/VehicleState' }
        - { $ref: '#/components/schemas/VehicleFields' }
    SavedVehicle:
      allOf:
        - { $ref: '#/components/schemas/Vehicle' }
        - type: object
          required: [appliedVersion]
          properties:
            appliedVersion:
              type: integer
              description: The version that this change produced. After a retry, version may be newer.
    NewVehicle:
      description: The server assigns an omitted stockNumber and decodes omitted fields from the VIN.
      allOf:
        - { $ref: '#/components/schemas/VehicleFields' }
        - type: object
          required: [locationId, vin]
          properties:
            id: { type: string, format: uuid }
            locationId: { type: string, format: uuid }
            vin: { type: string }
            checkDigitOverride: { type: boolean }
    VehiclePatch:
      description: Only the edited fields. null clears a field.
      x-oapi-codegen-extra-tags: { binding: 'required' }
      allOf:
        - { $ref: '#/components/schemas/VehicleFields' }
    VehicleUpdate:
      type: object
      required: [patch, baseVersion]
      properties:
        patch: { $ref: '#/components/schemas/VehiclePatch' }
        baseVersion:
          { type: integer, minimum: 1, x-oapi-codegen-extra-tags: { binding: 'required,min=1' } }
    ChangedField:
      type: object
      required: [fieldName, updatedBy]
      properties:
        fieldName: { type: string }
        updatedBy: { type: string, description: A display name. }
    VehiclePage:
      type: object
      required: [items, nextCursor, changeSequence]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { type: string, nullable: true }
        changeSequence: { type: integer, format: int64 }
    StockNumberSuggestion:
      type: object
      required: [stockNumber]
      properties:
        stockNumber: { type: string }
    DecodedVin:
      type: object
      required:
        [vin, year, make, model, trim, trimOptions, body, engine, drivetrain, transmission, fuel]
      properties:
        vin: { type: string }
        year: { type: integer, nullable: true }
        make: { type: string, nullable: true }
        model: { type: string, nullable: true }
        trim: { type: string, nullable: true }
        trimOptions: { type: array, items: { type: string } }
        body: { type: string, nullable: true }
        engine: { type: string, nullable: true }
        drivetrain: { type: string, nullable: true }
        transmission: { type: string, nullable: true }
        fuel: { type: string, nullable: true }

    # Photos
    UploadState:
      type: string
      description: The server holds only finished uploads. The other states exist on the phone.
      enum: [pending, uploading, done, failed]
    Photo:
      type: object
      required:
        [
          id,
          vehicleId,
          storageKey,
          url,
          thumbnailUrl,
          position,
          width,
          height,
          uploadState,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        vehicleId: { type: string, format: uuid }
        storageKey: { type: string }
        url: { type: string }
        thumbnailUrl: { type: string }
        position: { type: integer }
        width: { type: integer }
        height: { type: integer }
        uploadState: { $ref: '#/components/schemas/UploadState' }
        createdAt: { type: string, format: date-time }
    PhotoList:
      type: object
      required: [items, changeSequence]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        changeSequence: { type: integer, format: int64, description: The vehicle's changeSequence. }
    PhotoUpload:
      type: object
      required: [file]
      properties:
        id: { type: string, format: uuid }
        file: { type: string, format: binary, description: At most 15 MB and 25 megapixels. }
    PhotoOrder:
      type: object
      required: [photoIds]
      properties:
        photoIds:
          {
            type: array,
            maxItems: 500,
            x-go-name: PhotoIDs,
            items: { type: string, format: uuid },
            x-oapi-codegen-extra-tags: { binding: 'required,max=500,unique' },
          }

    # Reports
    ActivityAction:
      type: string
      enum:
        [
          created,
          updated,
          published,
          unpublished,
          sold,
          archived,
          restored,
          photo_added,
          photo_deleted,
          photos_reordered,
        ]
    FieldChange:
      type: object
      required: [fieldName, oldValue, newValue]
      properties:
        fieldName: { type: string }
        oldValue:
          { nullable: true, x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true }
        newValue:
          { nullable: true, x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true }
    ActivityEntry:
      type: object
      required: [id, vehicleId, vehicleTitle, stockNumber, action, changes, actorName, createdAt]
      properties:
        id: { type: string }
        vehicleId: { type: string, format: uuid }
        vehicleTitle: { type: string }
        stockNumber: { type: string }
        action: { $ref: '#/components/schemas/ActivityAction' }
        changes: { type: array, items: { $ref: '#/components/schemas/FieldChange' } }
        actorName: { type: string }
        createdAt: { type: string, format: date-time }
    ActivityPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ActivityEntry' } }
        nextCursor: { type: string, nullable: true }
    LocationStatistics:
      type: object
      required: [medianDaysToPublish]
      properties:
        medianDaysToPublish:
          type: number
          format: double
          nullable: true
          description: From stockDate to publication, over the vehicles published in the last 90 days.

    # Imports
    ImportUpload:
      type: object
      required: [file]
      properties:
        file:
          {
            type: string,
            format: binary,
            description: 'CSV, TSV or xlsx; at most 50 MB and 20,000 rows.',
          }
        fileName: { type: string, description: Replaces the filename of the file part. }
        columnMapping:
          type: string
          description: 'JSON that overrides the column of a field, such as {"listPrice": "Internet Price"}. null ignores the field.'
        pricesIncludeDocFee: { type: boolean }
        checkDigitOverride: { type: boolean }
    ImportColumn:
      type: object
      required: [header, sampleValue, fieldName, candidateFieldName]
      properties:
        header: { type: string }
        sampleValue: { type: string, description: The start of the first value. It can be empty. }
        fieldName: { type: string, nullable: true, description: null for an ignored column. }
        candidateFieldName:
          { type: string, nullable: true, description: The field that the header could supply. }
    ImportAction: { type: string, enum: [create, update, unchanged, error] }
    ImportError:
      type: object
      required: [rowNumber, column, code, message]
      properties:
        rowNumber: { type: integer }
        column: { type: string, nullable: true }
        code: { type: string }
        message: { type: string }
    ImportedVehicle:
      allOf:
        - { $ref: '#/components/schemas/VehicleFields' }
        - type: object
          required: [vin]
          properties:
            vin: { type: string }
    ImportRow:
      type: object
      required: [rowNumber, action, vehicle, changedFieldNames, newPhotoCount, errors]
      properties:
        rowNumber: { type: integer }
        action: { $ref: '#/components/schemas/ImportAction' }
        vehicle: { $ref: '#/components/schemas/ImportedVehicle' }
        changedFieldNames: { type: array, items: { type: string } }
        newPhotoCount: { type: integer }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
    ImportPreview:
      type: object
      required: [columns, notices, rows]
      properties:
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        notices:
          {
            type: array,
            items: { type: string },
            description: 'How values were read, such as dates and units.',
          }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
    StartedImport:
      type: object
      required: [importId]
      properties:
        importId: { type: string, format: uuid }
    ImportStatus: { type: string, enum: [running, downloading_photos, done, failed] }
    ImportProgress:
      type: object
      required:
        [
          id,
          fileName,
          status,
          rowCount,
          processedRowCount,
          createdCount,
          updatedCount,
          unchangedCount,
          errorCount,
          photoCount,
          downloadedPhotoCount,
          failedPhotoCount,
          errors,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        status: { $ref: '#/components/schemas/ImportStatus' }
        rowCount: { type: integer }
        processedRowCount: { type: integer }
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        errorCount: { type: integer }
        photoCount: { type: integer }
        downloadedPhotoCount: { type: integer }
        failedPhotoCount: { type: integer }
        errors:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportError' },
            description: Failed rows and photos.,
          }
        createdAt: { type: string, format: date-time }
    ImportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ImportProgress' } }

    # What's New
    FeedItem:
      type: object
      required: [id, title, body, imageUrl, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        imageUrl: { type: string, nullable: true }
        publishedAt: { type: string, format: date-time }
    Feed:
      type: object
      required: [items, unreadCount, lastReadAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        unreadCount: { type: integer }
        lastReadAt: { type: string, format: date-time, nullable: true }

    # Website
    WebhookRequest:
      type: object
      required: [url]
      properties:
        url:
          {
            type: string,
            maxLength: 2000,
            x-oapi-codegen-extra-tags: { binding: 'notblank,max=2000' },
          }
    WebhookDelivery:
      type: object
      required: [eventType, attemptedAt, succeeded, statusCode, error]
      properties:
        eventType: { type: string }
        attemptedAt: { type: string, format: date-time }
        succeeded: { type: boolean }
        statusCode: { type: integer, nullable: true }
        error: { type: string, nullable: true }
    Webhook:
      type: object
      required: [url, secret]
      properties:
        url: { type: string }
        secret: { type: string }
        lastDelivery: { $ref: '#/components/schemas/WebhookDelivery' }
    Website:
      type: object
      description: A feed has no rows until the location has the fields that are listed as missing.
      required:
        - listingPageUrl
        - listingsJsonUrl
        - googleFeedUrl
        - googleMissingFields
        - metaFeedUrl
        - metaMissingFields
      properties:
        listingPageUrl: { type: string }
        listingsJsonUrl: { type: string }
        googleFeedUrl: { type: string }
        googleMissingFields: { type: array, items: { type: string } }
        metaFeedUrl: { type: string }
        metaMissingFields: { type: array, items: { type: string } }
        webhook: { $ref: '#/components/schemas/Webhook' }
    Channel: { type: string, enum: [website, google, meta] }
    ChannelStatus:
      type: object
      required: [channel, isListed, missingVehicleFields, missingLocationFields]
      properties:
        channel: { $ref: '#/components/schemas/Channel' }
        isListed: { type: boolean }
        missingVehicleFields: { type: array, items: { type: string } }
        missingLocationFields: { type: array, items: { type: string } }
    ListingStatus:
      type: object
      required: [url, channels]
      properties:
        url: { type: string }
        channels: { type: array, items: { $ref: '#/components/schemas/ChannelStatus' } }
    PublicLocation:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          city,
          timezone,
          phone,
          streetAddress,
          region,
          postalCode,
          taxRatePct,
          financeSettings,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        timezone: { type: string }
        phone: { type: string, nullable: true }
        streetAddress: { type: string, nullable: true }
        region: { type: string, nullable: true }
        postalCode: { type: string, nullable: true }
        taxRatePct: { $ref: '#/components/schemas/Percentage' }
        financeSettings: { $ref: '#/components/schemas/FinanceSettings' }
    ListingPhoto:
      type: object
      additionalProperties: false
      required: [url, thumbnailUrl, width, height]
      properties:
        url: { type: string }
        thumbnailUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
    Listing:
      type: object
      description: The allow list of what the public may see of a vehicle.
      additionalProperties: false
      required:
        [
          id,
          url,
          title,
          vin,
          stockNumber,
          condition,
          year,
          make,
          model,
          trim,
          body,
          engine,
          drivetrain,
          transmission,
          fuel,
          extColor,
          intColor,
          mileage,
          description,
          listPrice,
          msrp,
          specialPrice,
          specialEnd,
          price,
          docFee,
          totalPrice,
          disclaimers,
          photos,
          publishedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        title: { type: string }
        vin: { type: string }
        stockNumber: { type: string }
        condition: { $ref: '#/components/schemas/Condition' }
        year: { type: integer }
        make: { type: string }
        model: { type: string }
        trim: { type: string, nullable: true }
        body: { type: string, nullable: true }
        engine: { type: string, nullable: true }
        drivetrain: { type: string, nullable: true }
        transmission: { type: string, nullable: true }
        fuel: { type: string, nullable: true }
        extColor: { type: string, nullable: true }
        intColor: { type: string, nullable: true }
        mileage: { type: integer }
        description: { type: string, nullable: true }
        listPrice: { $ref: '#/components/schemas/Money' }
        msrp: { $ref: '#/components/schemas/Price' }
        specialPrice: { $ref: '#/components/schemas/Price' }
        specialEnd: { $ref: '#/components/schemas/OptionalDate' }
        price: { $ref: '#/components/schemas/Money' }
        docFee: { $ref: '#/components/schemas/Money' }
        totalPrice: { $ref: '#/components/schemas/Money' }
        disclaimers: { type: array, items: { type: string } }
        photos: { type: array, items: { $ref: '#/components/schemas/ListingPhoto' } }
        publishedAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }

    # WebSocket messages
    SocketRequestType: { type: string, enum: [authenticate, subscribe] }
    SocketRequest:
      type: object
      description: A client sends authenticate with token, then subscribe with locationId.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/SocketRequestType' }
        token: { type: string, x-go-type-skip-optional-pointer: true }
        locationId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true }
    SocketEventType:
      type: string
      enum: [subscribed, heartbeat, vehicle.updated, photo.updated, location.updated, feed.item]
    SocketEvent:
      type: object
      description: >-
        subscribed and heartbeat carry changeSequence and role; vehicle.updated carries vehicle;
        photo.updated carries vehicleId, vehicle and photos; feed.item carries item. The server
        closes with 4401 when the session ends, and with 4403 when the user is not a member.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/SocketEventType' }
        locationId: { type: string, format: uuid }
        changeSequence: { type: integer, format: int64 }
        role: { $ref: '#/components/schemas/Role' }
        vehicleId: { type: string, format: uuid }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        item: { $ref: '#/components/schemas/FeedItem' }
