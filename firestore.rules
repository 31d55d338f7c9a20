rules_version = '2';

// Whatever no rule allows is denied, so a collection without a write rule is written only by the
// functions, and one without any rule is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    // --- Accounts ---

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

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
          && request.resource.data.isRead is bool;
      }

      match /devices/{token} {
        function isValidDevice(device) {
          return device.keys().hasOnly(['userId', 'platform', 'token', 'isEnabled', 'registeredAt'])
            && device.userId == userId
            && device.platform in ['android', 'ios']
            && device.token == token
            && token.matches('[A-Za-z0-9_:-]+')
            && device.isEnabled is bool
            && device.registeredAt is number;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidDevice(request.resource.data);
      }
    }

    match /institutions/{institutionId} {
      // --- Roles and links ---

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

      // --- Institution ---

      allow get: if isMember();

      match /terms/{termId} {
        allow read: if isMember();
      }

      match /programmes/{programmeId} {
        allow read: if isMember();
      }

      match /auditEntries/{entryId} {
        allow read: if isAdmin();
      }

      match /jobs/{jobId} {
        allow read: if isAdmin() || isOwnMembership(resource.data.createdBy);
      }

      // --- People ---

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

      // --- Courses ---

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

      // --- Marks and attendance ---

      function canEditCourse(courseId, editorId) {
        let course = get(getPath('courses', courseId)).data;
        let term = get(getPath('terms', course.termId)).data;
        return editorId in course.facultyIds
          && (term.status == 'open' || courseId in term.reopenedCourseIds);
      }

      match /recomputeRequests/{courseId} {
        allow create, update: if canEditCourse(courseId, getMembershipId('faculty'))
          && request.resource.data == {'requestedAt': request.time};
      }

      match /offlineCourses/{courseId} {
        allow get: if isFacultyOf(courseId);
      }

      // A write may evaluate 1,000 expressions, and one cell costs about 70. The limits here are
      // those of domain/src/records/limits.ts.
      match /courses/{courseId}/studentRecords/{studentId} {
        // A number needs an entry in maxMarks, and its text shows its sign and decimals.
        function isValidCell(id, write) {
          let cell = write.cells[id];
          return cell.size() == 3
            && cell.editedBy == write.editorId
            && cell.editedAt <= write.latestTime
            && cell.editedAt >= write.storedCells.get([id, 'editedAt'], 0)
            && (cell.value in write.nonNumericValues
              || cell.value <= write.maxMarks[id] && string(cell.value).matches('\\d+([.]\\d\\d?)?'));
        }

        function areValidCells(ids, write) {
          let count = ids.size();
          return count <= 10
            && isValidCell(ids[0], write)
            && (count <= 1 || isValidCell(ids[1], write))
            && (count <= 2 || isValidCell(ids[2], write))
            && (count <= 3 || isValidCell(ids[3], write))
            && (count <= 4 || isValidCell(ids[4], write))
            && (count <= 5 || isValidCell(ids[5], write))
            && (count <= 6 || isValidCell(ids[6], write))
            && (count <= 7 || isValidCell(ids[7], write))
            && (count <= 8 || isValidCell(ids[8], write))
            && (count <= 9 || isValidCell(ids[9], write));
        }

        // No id may contain the separator, or one id could pass as two.
        function isAttendanceWrite(ids) {
          let idList = ids.join(' ');
          return idList.split(' ').size() == ids.size()
            && idList.matches('(session_\\d{4}-\\d\\d-\\d\\d_\\d\\d?_\\S*( |$))+')
            && 'attendance' in get(/databases/$(database)/documents/institutions/$(institutionId)).data.enabledModules;
        }

        // One write changes either marks of unlocked assessments or attendance.
        function isValidWrite(record, storedCells, editorId) {
          let ids = record.changedCellIds;
          let maxMarks = get(getPath('coursePlans', courseId)).data.maxMarksByOpenItemId;
          let isMarksWrite = maxMarks.keys().hasAll(ids);
          return canEditCourse(courseId, editorId)
            && record.size() == 3
            && record.studentId == studentId
            && record.cells.diff(storedCells).affectedKeys().hasOnly(ids)
            && (isMarksWrite || isAttendanceWrite(ids))
            && areValidCells(ids, {
              'cells': record.cells,
              'storedCells': storedCells,
              'editorId': editorId,
              'latestTime': request.time.toMillis() + 10000,
              'maxMarks': maxMarks,
              'nonNumericValues': isMarksWrite ? [null, 'absent'] : [null, 'absent', 'present']
            });
        }

        allow read: if isAdmin() || isFacultyOf(courseId);
        allow get: if isFamilyOf(studentId);
        allow create, update: if studentId in get(getPath('courseRosters', courseId)).data.enrolledStudentIds
          && getAfter(getPath('recomputeRequests', courseId)).data.requestedAt == request.time
          && isValidWrite(
            request.resource.data,
            resource == null ? {} : resource.data.cells,
            getMembershipId('faculty')
          );
      }

      // --- Reports ---

      match /courseReports/{courseId} {
        allow read: if isAdmin();
        allow get: if isFacultyOf(courseId);
        allow list: if getMembershipId('faculty') in resource.data.facultyIds;
      }

      // The id is `{termId}_{studentId}`. A get is authorized on it, so that a missing report is
      // told apart from a forbidden one.
      match /studentReports/{reportId} {
        function canReadStudent(studentId) {
          return isAdmin() || isFamilyOf(studentId) || isMentorOf(studentId);
        }

        allow get: if canReadStudent(reportId.split('_')[1]);
        allow list: if isAdmin() || canReadStudent(resource.data.studentId);
      }

      match /programmeReports/{reportId} {
        allow read: if isAdmin();
      }

      match /institutionReports/{termId} {
        allow read: if isAdmin();
      }

      // --- Recommendations and actions ---

      match /recommendations/{recommendationId} {
        allow read: if isAdmin()
          || isOwnMembership(resource.data.targetId)
          || isFamilyOf(resource.data.targetId)
          || isMentorOf(resource.data.targetId);
      }

      match /actions/{actionId} {
        function isViewer(action) {
          return getMembershipId('faculty') in action.data.viewerMembershipIds
            || getMembershipId('student') in action.data.viewerMembershipIds
            || getMembershipId('parent') in action.data.viewerMembershipIds;
        }

        allow read: if isAdmin() || isViewer(resource);

        match /comments/{commentId} {
          allow read: if isAdmin() || isViewer(get(getPath('actions', actionId)));
        }
      }

      match /actionTallies/{termId} {
        allow read: if isAdmin();
      }

      // --- Fees ---

      // Faculty, mentors included, read nothing about fees.
      match /feeDues/{dueId} {
        allow read: if isAdmin() || isFamilyOf(resource.data.studentId);
      }

      match /feePayments/{paymentId} {
        allow read: if isAdmin() || isFamilyOf(resource.data.studentId);
      }

      match /paymentClaims/{claimId} {
        allow read: if isAdmin() || isFamilyOf(resource.data.studentId);
      }

      match /feeHeads/{feeHeadId} {
        allow read: if isAdmin();
      }

      match /yearRevenues/{academicYear} {
        allow read: if isAdmin();
      }

      match /programmeRevenues/{revenueId} {
        allow read: if isAdmin();
      }

      match /dayBooks/{date} {
        allow read: if isAdmin();
      }

      // --- Eligibility ---

      match /eligibilityRules/{rulesId} {
        allow get: if isAdmin();
      }

      // A status holds the overdue amount, so faculty cannot read it. Its id is
      // `{termId}_{studentId}`, which tells a missing status from a forbidden one.
      match /eligibilityStatuses/{statusId} {
        allow read: if isAdmin();
        allow get: if isFamilyOf(statusId.split('_')[1]);
      }

      // --- Leave ---

      match /leaveRequests/{leaveRequestId} {
        allow read: if isAdmin()
          || isOwnMembership(resource.data.approver.id)
          || isOwnMembership(resource.data.applicant.id)
          || isFamilyOf(resource.data.applicant.id);
      }

      match /leaveDetails/{leaveRequestId} {
        allow get: if isOwnMembership(resource.data.applicantId)
          || isOwnMembership(resource.data.approverId);
      }

      match /courseLeave/{courseLeaveId} {
        allow read: if isAdmin() || isFacultyOf(resource.data.courseId);
      }

      // --- Feedback ---

      // feedbackResponses and feedbackPublications have no rule, so no client can read them.

      match /feedbackForms/{kind} {
        allow get: if isMember();
      }

      match /feedbackReports/{courseId} {
        allow read: if isAdmin() || getMembershipId('faculty') in resource.data.facultyIds;
        allow get: if isFacultyOf(courseId);
      }

      match /feedbackComments/{courseId} {
        allow get: if isAdmin()
          && !isFacultyOf(courseId)
          && (resource == null || !(request.auth.uid in resource.data.facultyUserIds));
      }

      match /skillRatings/{ratingId} {
        allow read: if isAdmin()
          || isFamilyOf(resource.data.studentId)
          || isMentorOf(resource.data.studentId)
          || isFacultyOf(resource.data.courseId);
      }

      // --- Notices ---

      match /notices/{noticeId} {
        function hasReceipt(role) {
          return hasRole(role)
            && exists(getPath('noticeReceipts', noticeId + '_' + getMembershipId(role)));
        }

        allow read: if isAdmin() || isOwnMembership(resource.data.author.id);
        allow get: if hasReceipt('student') || hasReceipt('parent') || hasReceipt('faculty');
        // Lets the link to a withdrawn notice say that it is gone.
        allow get: if isMember() && resource == null;
      }

      // The id is `{noticeId}_{membershipId}`.
      match /noticeReceipts/{receiptId} {
        allow get: if isOwnMembership(receiptId.split('_')[1]);
        allow list: if isAdmin()
          || isOwnMembership(resource.data.recipient.id)
          || isOwnMembership(resource.data.author.id);
      }

      // --- Accreditation and ranking ---

      match /evidencePacks/{packId} {
        allow read: if isAdmin() || isFacultyOf(resource.data.courseId);
      }

      match /outcomeSurveys/{surveyId} {
        allow read: if isAdmin();
      }

      match /yearlyFigures/{scopeId} {
        allow read: if isAdmin();
      }

      match /facultyTables/{tableId} {
        allow get: if isAdmin();
      }
    }
  }
}
