import { act, renderHook } from "@testing-library/react-native";

import { useForm } from "../../../src/app/forms/useForm";
import { ServicesProvider } from "../../../src/app/services/ServicesProvider";
import { ApiError } from "../../../src/protocol/api/ApiError";
import { createTestServices } from "../../support/createTestServices";
import { STUB_API_URL } from "../../support/stubApiRoutes";

function renderForm(onSubmit: () => Promise<unknown>, serial = "A4CF12B03E7D") {
  const services = createTestServices({ apiUrl: STUB_API_URL });
  const { result } = renderHook(
    () =>
      useForm({
        initialValues: { serial },
        validate: (values) => ({ serial: values.serial === "" ? "Enter the serial." : undefined }),
        errorCodeFields: { alreadyClaimed: "serial" },
        onSubmit,
      }),
    { wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider> },
  );
  return result;
}

async function submitWithError(error: ApiError) {
  const form = renderForm(() => Promise.reject(error));
  await act(form.current.submit);
  return form.current;
}

it("does not submit invalid values", async () => {
  const onSubmit = jest.fn();
  const form = renderForm(onSubmit, "");

  await act(form.current.submit);

  expect(onSubmit).not.toHaveBeenCalled();
  expect(form.current.getFieldProps("serial").error).toBe("Enter the serial.");
});

it("clears a field's error when the field changes", async () => {
  const form = renderForm(jest.fn(), "");
  await act(form.current.submit);

  act(() => form.current.setValue("serial", "A"));

  expect(form.current.fieldErrors.serial).toBeUndefined();
});

it("submits once for a double tap", async () => {
  const onSubmit = jest.fn();
  const form = renderForm(onSubmit);

  await act(() => Promise.all([form.current.submit(), form.current.submit()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("shows a 422 under its field", async () => {
  const form = await submitWithError(
    new ApiError("validationFailed", { fieldErrors: { serial: { code: "tooLong", message: "" } } }),
  );

  expect(form.fieldErrors).toEqual({ serial: "This is too long." });
});

it("shows a 422 for a field that the form lacks as the form's error", async () => {
  const form = await submitWithError(
    new ApiError("validationFailed", { fieldErrors: { body: { code: "invalid", message: "" } } }),
  );

  expect(form.formError).toBe("Check what you entered and try again.");
});

it("shows an error code under its configured field", async () => {
  const form = await submitWithError(new ApiError("alreadyClaimed"));

  expect(form.fieldErrors.serial).toMatch(/already on an account/);
});

it.each([
  ["succeeds", () => Promise.resolve(), false],
  ["fails", () => Promise.reject(new ApiError("networkFailure")), true],
])("tracks unsaved changes after a submit that %s", async (_outcome, onSubmit, expected) => {
  const form = renderForm(onSubmit);
  act(() => form.current.setValue("serial", "A4CF12B04A19"));

  await act(form.current.submit);

  expect(form.current.hasUnsavedChanges).toBe(expected);
});
