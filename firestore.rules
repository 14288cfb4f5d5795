rules_version = '2';

// Only a document's owner writes it; the server writes everything else. Whatever is not allowed
// here is denied. Types and ranges repeat the schemas in domain/. See docs/data-model.md.
service cloud.firestore {
  match /databases/{database}/documents {

    // ----- Who the caller is -----

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Read on every request, because an ID token outlives a removal.
    function hasRole(organizationId, roles) {
      let path = /databases/$(database)/documents/memberships/$(organizationId + '_' + request.auth.uid);
      return exists(path) && get(path).data.status == 'active' && get(path).data.role in roles;
    }

    function isMember(organizationId) {
      return isSignedIn() && hasRole(organizationId, ['client', 'driver', 'admin']);
    }

    function isAdmin(organizationId) {
      return isSignedIn() && hasRole(organizationId, ['admin']);
    }

    function isDispatcherOf(document) {
      return isAdmin(document.logisticsOrgId);
    }

    function isClientOf(mission) {
      return isMember(mission.clientOrgId);
    }

    function isAssignedDriverOf(document) {
      return isCaller(document.driverId) && isMember(document.logisticsOrgId);
    }

    // The assigned driver or a replaced one.
    function isDriverOf(mission) {
      return isMember(mission.logisticsOrgId) && request.auth.uid in mission.driverIds;
    }

    function getMission(missionId) {
      return get(/databases/$(database)/documents/missions/$(missionId)).data;
    }

    // ----- Field types -----

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,200}');
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // The maximum is JavaScript's Number.MAX_SAFE_INTEGER.
    function isNonNegative(value) {
      return isNumber(value, 0, 9007199254740991);
    }

    // Epoch milliseconds, up to the year 2200.
    function isTimestamp(value) {
      return isInteger(value, 0, 7258118400000);
    }

    function isCalendarDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
        && isDayOfMonth(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isDayOfMonth(year, month, day) {
      return timestamp.date(year, month, day).day() == day;
    }

    function isPosition(position) {
      return isNumber(position.lat, -90, 90)
        && isNumber(position.lng, -180, 180)
        && (position.speedKmh == null || isNonNegative(position.speedKmh))
        && isTimestamp(position.recordedAt);
    }

    // ----- What a write changes -----

    function isMissing() {
      return resource == null;
    }

    function getStoredData() {
      return isMissing() ? {} : resource.data;
    }

    // Writes merge, so a field outside `fields` must stay as the server left it, or absent.
    function changesOnly(fields) {
      return request.resource.data.diff(getStoredData()).affectedKeys().hasOnly(fields);
    }

    // ----- Documents that their user writes -----

    match /users/{userId} {
      // `fullName` holds the email address when sign-up was interrupted, hence its length.
      function isValidUser(user) {
        return user.id == userId
          && user.email == request.auth.token.email
          && isText(user.fullName, 254) && user.fullName != ''
          && (user.phone == null || isText(user.phone, 40))
          && user.emailNotifications is bool
          && (user.billingName == null || isText(user.billingName, 100))
          && (user.billingAddress == null || isText(user.billingAddress, 300))
          && (user.taxId == null || isText(user.taxId, 100))
          && isTimestamp(user.createdAt);
      }

      function getProfileFields() {
        return ['fullName', 'phone', 'emailNotifications', 'billingName', 'billingAddress', 'taxId'];
      }

      allow get: if isCaller(userId);
      allow create: if isCaller(userId)
        && changesOnly(getProfileFields().concat(['id', 'email', 'createdAt']))
        && isValidUser(request.resource.data);
      allow update: if isCaller(userId)
        && changesOnly(getProfileFields())
        && isValidUser(request.resource.data);
    }

    // ----- Documents that only the server writes -----

    match /organizations/{organizationId} {
      allow read: if isDispatcherOf(resource.data);
      allow get: if isMember(organizationId);
    }

    // An invited membership holds its invite code, so ordinary members see only their own.
    match /memberships/{membershipId} {
      allow read: if isCaller(resource.data.userId);
      allow read: if isDispatcherOf(resource.data);
      allow read: if isAdmin(resource.data.organizationId);
    }

    match /fleets/{fleetId} {
      allow read: if isDispatcherOf(resource.data) || isMember(resource.data.organizationId);
    }

    match /vehicles/{vehicleId} {
      allow read: if isDispatcherOf(resource.data) || isMember(resource.data.organizationId);
    }

    match /savedPlaces/{savedPlaceId} {
      allow read: if isDispatcherOf(resource.data) || isMember(resource.data.organizationId);
    }

    // One statement for each way to filter a list: a query constrains only its own fields.
    match /missions/{missionId} {
      allow read: if isDispatcherOf(resource.data);
      allow read: if isAssignedDriverOf(resource.data);
      allow read: if isDriverOf(resource.data);
      allow read: if isClientOf(resource.data);
    }

    // A problem's note and its replies may name the driver's pay. Clients read `missions.problems`.
    match /missionEvents/{eventId} {
      allow read: if isDispatcherOf(getMission(resource.data.missionId))
        || isDriverOf(getMission(resource.data.missionId));
      allow read: if isClientOf(getMission(resource.data.missionId))
        && !(resource.data.type in ['problem_reported', 'problem_replied']);
    }

    match /endedAssignments/{endedAssignmentId} {
      allow read: if isDispatcherOf(resource.data);
    }

    // The driver's pay, which clients never see. A mission without a driver has no price.
    match /missionPrices/{missionId} {
      allow read: if isDispatcherOf(resource.data) || isAssignedDriverOf(resource.data);
      allow get: if isMissing()
        && (isDispatcherOf(getMission(missionId)) || isDriverOf(getMission(missionId)));
    }

    // What a client owes, which drivers never see.
    match /clientCharges/{chargeId} {
      allow read: if isDispatcherOf(resource.data);
      allow read: if isClientOf(resource.data);
    }

    match /expenseReviews/{expenseId} {
      allow read: if isDispatcherOf(resource.data) || isAssignedDriverOf(resource.data);
    }

    match /rateCards/{rateCardId} {
      allow read: if isDispatcherOf(resource.data);
    }

    match /monthlyTotals/{totalsId} {
      allow read: if isDispatcherOf(resource.data);
    }

    match /driverProfiles/{membershipId} {
      allow read: if isDispatcherOf(resource.data) || isAssignedDriverOf(resource.data);
    }

    match /declineReasons/{declineReasonId} {
      allow read: if isDispatcherOf(resource.data);
    }

    function isIssued(invoice) {
      return invoice.status in ['issued', 'paid', 'credited'];
    }

    match /invoices/{invoiceId} {
      allow read: if isDispatcherOf(resource.data);
      // Needs no membership: a driver keeps their invoices after leaving.
      allow read: if isCaller(resource.data.driverId) && isIssued(resource.data);
      // A listener learns that its draft was deleted.
      allow get: if isSignedIn() && isMissing();
    }

    match /clientInvoices/{invoiceId} {
      allow read: if isDispatcherOf(resource.data);
      allow read: if isAdmin(resource.data.clientOrgId) && isIssued(resource.data);
      allow get: if isSignedIn() && isMissing();
    }

    match /billingSettings/{settingsId} {
      allow read: if isDispatcherOf(resource.data);
    }

    // The token opens the public page, which only the client and dispatchers may share.
    match /trackingLinks/{missionId} {
      allow get: if isDispatcherOf(getMission(missionId)) || isClientOf(getMission(missionId));
    }

    match /emailLogs/{emailLogId} {
      allow read: if isDispatcherOf(resource.data);
    }

    // ----- Records: the documents that a mission's drivers write -----

    // A replaced driver reads only their own records.
    function canCarrierReadRecord() {
      let mission = getMission(resource.data.missionId);
      return isDispatcherOf(mission)
        || isAssignedDriverOf(mission)
        || (isCaller(resource.data.ownerId) && isMember(mission.logisticsOrgId));
    }

    function canReadRecord() {
      return canCarrierReadRecord() || isClientOf(getMission(resource.data.missionId));
    }

    // A removed driver reads nothing, but their phone may still hold work on this mission.
    function isRemovedDriverOf(mission) {
      let deadline = mission.get('removedDriverDeadlines', {}).get(request.auth.uid, 0);
      return request.time.toMillis() < deadline;
    }

    function isOwnerOf(record) {
      let mission = getMission(record.missionId);
      return isCaller(record.ownerId) && (isDriverOf(mission) || isRemovedDriverOf(mission));
    }

    function isCompleted(record) {
      return getMission(record.missionId).status == 'completed';
    }

    // A replaced driver may come back online after the new driver has completed the mission.
    function canAddRecord(record) {
      return isOwnerOf(record)
        && !(isCompleted(record) && isCaller(getMission(record.missionId).driverId));
    }

    // `revision` stops a delayed request from undoing a later edit.
    function canEditRecord(record) {
      return isOwnerOf(resource.data)
        && record.ownerId == resource.data.ownerId
        && record.missionId == resource.data.missionId
        && record.get('revision', 0) >= resource.data.get('revision', 0);
    }

    // The queue repeats a request whose reply was lost, possibly after the record has locked.
    function isRepeatedWrite() {
      return request.resource.data == resource.data && isOwnerOf(resource.data);
    }

    // A write that a version 1 app queued gains the defaults of newer fields when it is repeated.
    function isRepeatedWriteWith(defaults) {
      let changes = request.resource.data.diff(resource.data);
      return isOwnerOf(resource.data)
        && changes.affectedKeys() == changes.addedKeys()
        && request.resource.data.diff(defaults).unchangedKeys().hasAll(changes.addedKeys());
    }

    function isRepeatedDelete() {
      return isSignedIn() && isMissing();
    }

    function isRevision(value) {
      return value is int && isNonNegative(value);
    }

    // An id that ends in its owner's id cannot be taken by anyone else.
    function getOwnedId(record, name) {
      return record.missionId + '_' + name + '_' + record.ownerId;
    }

    function isInspectionLocked(missionId, inspectionId) {
      let mission = getMission(missionId);
      return inspectionId in [mission.departureInspectionId, mission.arrivalInspectionId];
    }

    function isExpenseDecided(expenseId) {
      let path = /databases/$(database)/documents/expenseReviews/$(expenseId);
      return exists(path) && get(path).data.decision != 'pending';
    }

    match /inspections/{inspectionId} {
      function isValidInspection(inspection) {
        return changesOnly([
            'id', 'missionId', 'ownerId', 'revision', 'kind', 'odometerKm', 'odometerUnit',
            'fuelPercent', 'keyCount', 'hasPapers', 'hasChargingCable', 'notes', 'completedAt'
          ])
          && inspection.id == inspectionId
          && inspection.id == getOwnedId(inspection, inspection.kind)
          && isRevision(inspection.revision)
          && inspection.kind in ['departure', 'arrival']
          && (inspection.odometerKm == null || isInteger(inspection.odometerKm, 0, 9999999))
          && inspection.get('odometerUnit', null) in [null, 'km', 'mi']
          && (inspection.fuelPercent == null || isInteger(inspection.fuelPercent, 0, 100))
          && (inspection.keyCount == null || isInteger(inspection.keyCount, 0, 9))
          && (inspection.hasPapers == null || inspection.hasPapers is bool)
          && (inspection.hasChargingCable == null || inspection.hasChargingCable is bool)
          && isText(inspection.notes, 2000)
          && (inspection.completedAt == null || isTimestamp(inspection.completedAt));
      }

      allow read: if canReadRecord();
      allow create: if canAddRecord(request.resource.data)
        && isValidInspection(request.resource.data);
      allow update: if isRepeatedWriteWith({'odometerUnit': null});
      allow update: if canEditRecord(request.resource.data)
        && !isInspectionLocked(resource.data.missionId, inspectionId)
        && isValidInspection(request.resource.data);
      allow delete: if isRepeatedDelete()
        || (isOwnerOf(resource.data) && !isInspectionLocked(resource.data.missionId, inspectionId));
    }

    match /photos/{photoId} {
      function isValidDamage(damage) {
        return damage.keys().hasOnly(['id', 'zone', 'type', 'severity', 'note', 'x', 'y'])
          && isId(damage.id)
          && damage.zone in [
            'front_bumper', 'bonnet', 'windscreen', 'roof', 'rear_window', 'rear_bumper',
            'interior', 'left_headlight', 'left_front_wing', 'left_front_wheel', 'left_mirror',
            'left_front_door', 'left_side_window', 'left_rear_door', 'left_rear_wheel',
            'left_rear_wing', 'left_tail_light', 'right_headlight', 'right_front_wing',
            'right_front_wheel', 'right_mirror', 'right_front_door', 'right_side_window',
            'right_rear_door', 'right_rear_wheel', 'right_rear_wing', 'right_tail_light'
          ]
          && damage.type in ['scratch', 'dent', 'crack', 'other']
          && damage.severity in ['minor', 'moderate', 'severe']
          && isText(damage.note, 2000)
          && isNumber(damage.x, 0, 1)
          && isNumber(damage.y, 0, 1);
      }

      // The server accepts only the bytes of this hash. Without one, it stores the first upload's.
      function isValidHash(photo) {
        let storedHash = getStoredData().get('sha256', null);
        return photo.get('sha256', null) == storedHash
          || (storedHash == null && photo.sha256.matches('[0-9a-f]{64}'));
      }

      // `storageKey` and `uploadState` are the server's.
      function isValidPhoto(photo) {
        return changesOnly([
            'id', 'missionId', 'ownerId', 'revision', 'angle', 'inspectionId', 'expenseId',
            'missionEventId', 'takenAt', 'lat', 'lng', 'damage', 'sha256'
          ])
          && isValidHash(photo)
          && photo.id == photoId && isId(photoId)
          && isRevision(photo.revision)
          && photo.angle in [
            'front', 'front_left', 'left', 'rear_left', 'rear', 'rear_right', 'right',
            'front_right', 'dashboard', 'interior', 'damage', 'receipt', 'problem'
          ]
          && photo.inspectionId in [null, getOwnedId(photo, 'departure'), getOwnedId(photo, 'arrival')]
          && (photo.expenseId == null || isId(photo.expenseId))
          && (photo.missionEventId == null || isId(photo.missionEventId))
          && isTimestamp(photo.takenAt)
          && (photo.lat == null || isNumber(photo.lat, -90, 90))
          && (photo.lng == null || isNumber(photo.lng, -180, 180))
          && (photo.damage == null || isValidDamage(photo.damage));
      }

      function isInLockedInspection(photo) {
        return photo.inspectionId != null && isInspectionLocked(photo.missionId, photo.inspectionId);
      }

      function isExpenseInvoiced(expenseId) {
        let path = /databases/$(database)/documents/expenses/$(expenseId);
        return exists(path) && get(path).data.get('invoiceId', null) != null;
      }

      // Repeats `getLockReason` in domain/inspections, which guards the photo's files.
      function isPhotoLocked(photo) {
        return isInLockedInspection(photo)
          || (photo.inspectionId == null && isCompleted(photo))
          || (photo.expenseId != null
            && (isExpenseInvoiced(photo.expenseId) || isExpenseDecided(photo.expenseId)));
      }

      allow read: if canCarrierReadRecord();
      allow read: if isClientOf(getMission(resource.data.missionId))
        && resource.data.angle != 'problem';
      allow create: if canAddRecord(request.resource.data)
        && !isInLockedInspection(request.resource.data)
        && isValidPhoto(request.resource.data);
      allow update: if isRepeatedWrite();
      allow update: if canEditRecord(request.resource.data)
        && !isPhotoLocked(resource.data)
        && !isInLockedInspection(request.resource.data)
        && isValidPhoto(request.resource.data);
      allow delete: if isRepeatedDelete()
        || (isOwnerOf(resource.data) && !isPhotoLocked(resource.data));
    }

    match /expenses/{expenseId} {
      // The receipt's document comes first, or in the same batch. Its file may upload later.
      function hasReceipt(expense) {
        let path = /databases/$(database)/documents/photos/$(expense.receiptPhotoId);
        return expense.receiptPhotoId == getStoredData().get('receiptPhotoId', null)
          || (getAfter(path).data.expenseId == expense.id
            && getAfter(path).data.ownerId == expense.ownerId
            && getAfter(path).data.missionId == expense.missionId);
      }

      // `invoiceId` is the server's.
      function isValidExpense(expense) {
        return changesOnly([
            'id', 'missionId', 'ownerId', 'revision', 'category', 'amountCents', 'currency',
            'spentAt', 'receiptPhotoId'
          ])
          && expense.id == expenseId && isId(expenseId)
          && isRevision(expense.revision)
          && expense.category in ['fuel', 'toll', 'parking', 'transport_back', 'other']
          && isInteger(expense.amountCents, 1, 1000000)
          && expense.currency.matches('[A-Z]{3}')
          && isCalendarDate(expense.spentAt)
          && isId(expense.receiptPhotoId) && hasReceipt(expense);
      }

      function isExpenseLocked(expense) {
        return isCompleted(expense) || expense.get('invoiceId', null) != null
          || isExpenseDecided(expenseId);
      }

      allow read: if canReadRecord();
      allow create: if canAddRecord(request.resource.data) && isValidExpense(request.resource.data);
      allow update: if isRepeatedWrite();
      allow update: if canEditRecord(request.resource.data)
        && !isExpenseLocked(resource.data)
        && isValidExpense(request.resource.data);
      allow delete: if isRepeatedDelete()
        || (isOwnerOf(resource.data) && !isExpenseLocked(resource.data));
    }

    match /signatures/{signatureId} {
      function isValidStatement(statement) {
        return statement.keys().hasOnly(['sentence', 'lines'])
          && isText(statement.sentence, 2000)
          && isText(statement.lines.join(''), 500000);
      }

      function isSigned(signature) {
        return signature.get('unsignedReason', null) == null
          && isText(signature.signerName, 100) && signature.signerName != ''
          && isText(signature.strokesSvg, 50000) && signature.strokesSvg.matches('M[ML0-9. ]+');
      }

      function isUnsignedPickup(signature) {
        return signature.role == 'releaser'
          && signature.unsignedReason in ['nobody', 'refused']
          && signature.signerName == '' && signature.strokesSvg == ''
          && signature.signerEmail == null;
      }

      // A driver has one signature of their own, and can collect several of each other role.
      function hasOwnedId(signature) {
        let suffixPattern = signature.role == 'driver' ? '' : '(_[A-Za-z0-9-]+)?';
        return isId(signature.id)
          && signature.id.matches(getOwnedId(signature, signature.role) + suffixPattern);
      }

      // `copyQueuedAt` is the server's.
      function isValidSignature(signature) {
        return changesOnly([
            'id', 'missionId', 'ownerId', 'revision', 'role', 'unsignedReason', 'signerName',
            'strokesSvg', 'remarks', 'signerEmail', 'statement', 'signedAt'
          ])
          && signature.role in ['releaser', 'driver', 'recipient']
          && signature.id == signatureId && hasOwnedId(signature)
          && isRevision(signature.revision)
          && (isSigned(signature) || isUnsignedPickup(signature))
          && isText(signature.remarks, 2000)
          && (signature.get('signerEmail', null) == null
            || (isText(signature.signerEmail, 254) && signature.signerEmail.matches('[^@ ,;]+@[^@ ,;]+')))
          && (signature.get('statement', null) == null || isValidStatement(signature.statement))
          && isTimestamp(signature.signedAt);
      }

      // Not the mission's status, so that a refused transition never refuses a signature.
      function isInspectionConfirmed(signature) {
        let kind = signature.role == 'releaser' ? 'departure' : 'arrival';
        let path = /databases/$(database)/documents/inspections/$(getOwnedId(signature, kind));
        return (existsAfter(path) && getAfter(path).data.completedAt != null)
          || isTakenOverAfterArrival(signature);
      }

      // A driver who takes over a delivered mission collects signatures for the locked inspection.
      function isTakenOverAfterArrival(signature) {
        let mission = getMission(signature.missionId);
        return signature.role != 'releaser'
          && mission.arrivalInspectionId != null
          && isCaller(mission.driverId);
      }

      // Only the driver's own signature can be replaced or deleted.
      function isEditable(signature) {
        return signature.role == 'driver' && !isCompleted(signature);
      }

      allow read: if canReadRecord();
      allow create: if canAddRecord(request.resource.data)
        && isValidSignature(request.resource.data)
        && (request.resource.data.role == 'driver' || isInspectionConfirmed(request.resource.data));
      allow update: if isRepeatedWriteWith(
        {'unsignedReason': null, 'signerEmail': null, 'statement': null});
      allow update: if canEditRecord(request.resource.data)
        && isEditable(resource.data)
        && isValidSignature(request.resource.data);
      allow delete: if isRepeatedDelete() || (isOwnerOf(resource.data) && isEditable(resource.data));
    }

    // Tracking sends independently of the command queue, so its points and its progress may
    // arrive after `completed`. Neither locks.
    match /trackPoints/{trackPointId} {
      function isValidTrackPoint(point) {
        return changesOnly(['id', 'missionId', 'ownerId', 'lat', 'lng', 'speedKmh', 'recordedAt'])
          && point.id == trackPointId && isId(trackPointId)
          && isPosition(point);
      }

      allow read: if canReadRecord();
      allow create: if isOwnerOf(request.resource.data) && isValidTrackPoint(request.resource.data);
      allow update: if isRepeatedWrite();
    }

    match /missionProgress/{progressId} {
      function isValidLastPoint(point) {
        return point.keys().hasOnly(['lat', 'lng', 'speedKmh', 'recordedAt']) && isPosition(point);
      }

      function hasMissionValue(progress, field) {
        return progress.get(field, null) == getStoredData().get(field, null)
          || progress[field] == getMission(progress.missionId)[field];
      }

      // The command queue and tracking each merge their own fields, so the other's may be absent.
      function isValidProgress(progress) {
        return changesOnly([
            'id', 'missionId', 'ownerId', 'revision', 'currentStep', 'trackingStatus', 'lastPoint',
            'routePolyline', 'distanceMeters', 'sentAt', 'receivedAt', 'logisticsOrgId',
            'clientOrgId'
          ])
          && hasMissionValue(progress, 'logisticsOrgId')
          && hasMissionValue(progress, 'clientOrgId')
          && (progress.get('sentAt', null) == null || isTimestamp(progress.sentAt))
          && progress.get('receivedAt', null) in [request.time, getStoredData().get('receivedAt', null)]
          && progress.id == progressId
          && progress.id == progress.missionId + '_' + progress.ownerId
          && isRevision(progress.get('revision', 0))
          && isInteger(progress.get('currentStep', 0), 0, 7)
          && progress.get('trackingStatus', 'off') in ['off', 'background', 'foreground', 'unavailable']
          && (progress.get('lastPoint', null) == null || isValidLastPoint(progress.lastPoint))
          && isText(progress.get('routePolyline', ''), 10000)
          && isNonNegative(progress.get('distanceMeters', 0));
      }

      function getLastPointTime(progress) {
        return progress.get('lastPoint', null) == null ? 0 : progress.lastPoint.recordedAt;
      }

      function isInFuture(time) {
        return time > (request.time + duration.value(5, 'm')).toMillis();
      }

      // Time moves back only when a phone's clock was ahead and has been corrected.
      function canReplaceLastPoint(storedTime, newTime) {
        return newTime >= storedTime
          || (newTime > 0 && isInFuture(storedTime) && !isInFuture(newTime));
      }

      // The usual write, five times a minute, which this accepts without a lookup of the mission.
      function isOwnPosition(progress) {
        return changesOnly(['trackingStatus', 'lastPoint', 'routePolyline', 'distanceMeters', 'sentAt', 'receivedAt'])
          && 'logisticsOrgId' in resource.data
          && isCaller(progress.ownerId)
          && isMember(progress.logisticsOrgId);
      }

      // A listener is billed the rule's lookups on every position, so this one avoids the mission's.
      allow get: if 'clientOrgId' in resource.data
        && (isDispatcherOf(resource.data) || isClientOf(resource.data));
      // A listener can start before the driver's first write.
      allow get: if isSignedIn() && isMissing();
      allow read: if canReadRecord();
      allow create: if isOwnerOf(request.resource.data) && isValidProgress(request.resource.data);
      allow update: if (isOwnPosition(request.resource.data) || canEditRecord(request.resource.data))
        && isValidProgress(request.resource.data)
        && canReplaceLastPoint(
          getLastPointTime(resource.data), getLastPointTime(request.resource.data));
    }
  }
}
