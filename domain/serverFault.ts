/** The server got the request and failed. Firebase gives a lost connection the same error code. */
export class ServerFault extends Error {
  override readonly name = 'ServerFault';
}

/** How the server marks one. It has no `reason`, which would make it a refusal. */
export const serverFaultDetails = { isServerFault: true };
