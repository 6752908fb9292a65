import { splitEndpointName } from "@incotro/domain/api/endpoint";
import type { Answer, ClientInput, EndpointName } from "@incotro/domain/api/endpoints";
import { onlineManager } from "@tanstack/react-query";
import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { expireSession, useSession } from "@/store/session";
import { ApiError, isErrorBody } from "./api-error";

const PATIENCE_MS = 20_000;
/** A call is tried even when we believe that we are offline, but is not waited on for long. */
const PATIENCE_OFFLINE_MS = 5_000;

const http = create({ validateStatus: null });

export function setServerUrl(serverUrl: string): void {
  http.defaults.baseURL = serverUrl;
}

type CallOptions = Pick<AxiosRequestConfig, "signal" | "timeout" | "headers" | "onUploadProgress">;

type CallArguments<Name extends EndpointName> =
  object extends ClientInput<Name>
    ? [input?: ClientInput<Name>, options?: CallOptions]
    : [input: ClientInput<Name>, options?: CallOptions];

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Calls an endpoint by its name. Whatever goes wrong is thrown as an `ApiError`. */
export async function api<Name extends EndpointName>(
  name: Name,
  ...[input, options]: CallArguments<Name>
): Promise<Answer<Name>> {
  const { method, path } = splitEndpointName(name);
  const { params, query, body } = (input ?? {}) as AnyInput;
  const { token } = useSession.getState();

  const { status, data } = await exchange({
    method,
    url: path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params?.[param] ?? "")),
    params: query,
    data: body,
    timeout: onlineManager.isOnline() ? PATIENCE_MS : PATIENCE_OFFLINE_MS,
    ...options,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body === undefined && { "Content-Type": false }),
      ...options?.headers,
    },
  });

  if (status < 400) return (status === 204 ? undefined : data) as Answer<Name>;
  if (!isErrorBody(data)) throw new ApiError(status === 413 ? "too_large" : "unavailable");
  if (status === 401 && token) expireSession(token);
  throw ApiError.fromBody(data);
}

/** Every call is also evidence of whether the server can be reached. */
async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    const response = await http.request(request);
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    if (isCancel(error)) throw error;
    onlineManager.setOnline(false);
    throw new ApiError("offline");
  }
}
