export type RequestParams = {
  RequestDetail: { requestId: string };
  RequestLink: { requestId: string };
};
