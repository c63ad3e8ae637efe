export { createApi, type Api, type SessionState } from "./createApi";
