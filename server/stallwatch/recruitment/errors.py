from stallwatch.errors import ConflictError


class RecruitClosedError(ConflictError):
    code = "recruit_closed"


class RecruitFullError(ConflictError):
    code = "recruit_full"


class RecruitHiddenError(ConflictError):
    code = "recruit_hidden"


class OwnRecruitError(ConflictError):
    code = "own_recruit"


class AlreadyRequestedError(ConflictError):
    code = "already_requested"


class AlreadyAnsweredError(ConflictError):
    code = "already_answered"
