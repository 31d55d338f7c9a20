rules_version = '2';

// Whatever no rule allows is denied, so a collection without a write rule is written only by the
// functions, and one without any rule is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && request.resource.data.displayName is string
        && request.resource.data.displayName.size() <= 100;

      match /membershipSummaries/{membershipId} {
        allow read: if isUser(userId);
      }
    }

    match /institutions/{institutionId} {
      function getPath(collectionName, documentId) {
        return /databases/$(database)/documents/institutions/$(institutionId)/$(collectionName)/$(documentId);
      }

      // Fails, and so denies, when the caller is signed out or is not an active member.
      function getGrant() {
        return get(getPath('accessGrants', request.auth.uid)).data;
      }

      function isMember() {
        return getGrant().membershipIds.size() > 0;
      }

      function hasRole(role) {
        return role in getGrant().membershipIdByRole;
      }

      function isAdmin() {
        return hasRole('admin');
      }

      // The empty string when the caller does not hold the role.
      function getMembershipId(role) {
        return getGrant().membershipIdByRole.get(role, '');
      }

      function isOwnMembership(membershipId) {
        return membershipId in getGrant().membershipIds;
      }

      // The student, or a linked parent.
      function isFamilyOf(studentId) {
        return studentId in getGrant().familyStudentIds;
      }

      function isMentorOf(studentId) {
        return studentId in getGrant().mentoredStudentIds;
      }

      function isFacultyOf(courseId) {
        return getMembershipId('faculty') in get(getPath('courses', courseId)).data.facultyIds;
      }

      function isFamilyEnrolledIn(courseId) {
        return get(getPath('courseRosters', courseId)).data.enrolledStudentIds
          .hasAny(getGrant().familyStudentIds);
      }

      allow get: if isMember();

      match /terms/{termId} {
        allow read: if isMember();
      }

      match /programmes/{programmeId} {
        allow read: if isMember();
      }

      match /memberships/{membershipId} {
        allow read: if isAdmin();
        allow get: if isOwnMembership(membershipId)
          || isFamilyOf(membershipId)
          || isMentorOf(membershipId);
        allow list: if resource.data.mentor.id == getMembershipId('faculty');
      }

      match /cohorts/{cohortId} {
        allow read: if isAdmin();
      }

      match /auditEntries/{entryId} {
        allow read: if isAdmin();
      }

      match /jobs/{jobId} {
        allow read: if isAdmin() || isOwnMembership(resource.data.createdBy);
      }

      match /courses/{courseId} {
        allow read: if isAdmin() || getMembershipId('faculty') in resource.data.facultyIds;
        allow get: if isFamilyEnrolledIn(courseId);
      }

      match /coursePlans/{courseId} {
        allow get: if isAdmin() || isFacultyOf(courseId) || isFamilyEnrolledIn(courseId);
      }

      match /courseRosters/{courseId} {
        allow read: if isAdmin();
        allow get: if isFacultyOf(courseId);
      }

