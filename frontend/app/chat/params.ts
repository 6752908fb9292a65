export type ChatParams = {
  Thread: { threadId: string };
};
