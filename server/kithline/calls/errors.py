from kithline.errors import ConflictError


class CallEndedError(ConflictError):
    code = "call_ended"


class CallFullError(ConflictError):
    code = "call_full"


class InCallElsewhereError(ConflictError):
    code = "in_call_elsewhere"


class NotInCallError(ConflictError):
    code = "not_in_call"
