export type RequestParams = {
  RequestDetail: { requestId: string };
};
