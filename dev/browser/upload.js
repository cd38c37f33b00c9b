/** The upload service for any runtime with a standard File and FormData: a browser, or Node. */
export const upload = {
  withFormFile: async ({ bytes, fileName, mimeType }, send) =>
    send(new File([bytes], fileName, { type: mimeType })),
};
