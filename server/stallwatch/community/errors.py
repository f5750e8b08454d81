from stallwatch.errors import ApiError, ConflictError


class PostHiddenError(ConflictError):
    code = "post_hidden"


class ImageUnavailableError(ConflictError):
    code = "image_unavailable"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"


class ImageResolutionError(ApiError):
    status_code = 422
    code = "image_resolution_too_high"


class ImageFormatError(ApiError):
    status_code = 415
    code = "image_format_unsupported"


class ImageCorruptError(ApiError):
    status_code = 422
    code = "image_corrupt"
