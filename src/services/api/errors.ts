/** Interprets failed requests: the server's error code, whether to retry, and what players read. */

import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './schema.generated';

export interface ApiError extends ErrorResponse {
  status: number;
  retryAfterSeconds: number | null;
}

const NO_RESPONSE_MESSAGE = "Can't reach the server. Check your connection.";
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  invalid_token: "The server didn't recognise this phone. Try again.",
  wrong_password: 'Wrong password',
  not_member: "You're no longer in this operation.",
  not_commander: "Your role in this operation doesn't allow that.",
  not_found: 'This operation no longer exists.',
  unit_not_found: 'That unit no longer exists. Choose another.',
  operation_ended: 'Operation ended',
  operation_full: 'This operation is full.',
  operation_limit_reached: 'You command too many active operations. End one first.',
  invalid_image: 'That file is damaged or is not a JPEG or PNG.',
  image_too_large: 'That image is too large. Choose a smaller one.',
  image_not_found: 'The server no longer has this image. Choose it again.',
  overlay_out_of_bounds: "The image can't cross the edge of the world map.",
  player_removed: 'The commander removed you from this operation.',
  forces_locked: 'The commander has locked the forces.',
  invalid_invite: 'This invite no longer works. Ask for a new one.',
  unit_not_empty: "A unit with players can't be deleted. Move them first.",
  commander_not_removable: "The commander can't be removed.",
  player_not_found: 'That player is no longer in the operation.',
  force_not_found: 'That force no longer exists.',
  game_day_out_of_range: 'Choose a game day within the next 60 days.',
  not_in_force: 'Only players of that force can do that.',
  alert_not_found: 'That alert no longer exists.',
  marker_limit_reached: 'Your force has too many markers. Delete one first.',
  id_conflict: UNEXPECTED_ERROR_MESSAGE,
  unknown_route: "This server doesn't support that.",
  method_not_allowed: UNEXPECTED_ERROR_MESSAGE,
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  payload_too_large: "That's too large to send.",
  validation_failed: "The server didn't accept these details. Check them and try again.",
  locked_out: 'Too many wrong passwords. Wait a minute and try again.',
  rate_limited: 'Too many attempts from this network. Try again later.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
};

/** Returns null unless `error` holds an error body of this API; a proxy's HTML page is not one. */
export function getApiError(error: unknown): ApiError | null {
  if (!isAxiosError<ErrorResponse | undefined>(error) || !error.response?.data?.code) {
    return null;
  }
  const { status, data, headers } = error.response;
  return {
    status,
    code: data.code,
    detail: data.detail,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  };
}

export function getErrorMessage(error: unknown): string {
  if (isAxiosError(error) && !error.response) {
    return NO_RESPONSE_MESSAGE;
  }
  const apiError = getApiError(error);
  return (apiError && MESSAGE_BY_CODE[apiError.code]) ?? UNEXPECTED_ERROR_MESSAGE;
}

/** True for a network failure, a timeout or a 5xx status. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}
