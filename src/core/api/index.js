export { ApiError, getErrorCode, isNotFound, isRefusal } from './api-error.js'
