import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { DateRangeSheet } from "../../../src/ui/components/DateRangeSheet";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));
afterEach(() => jest.useRealTimers());

function renderSheet(sheetProps = {}) {
  render(
    <DateRangeSheet visible title="Date" value={undefined} onApply={jest.fn()} onClose={jest.fn()} {...sheetProps} />,
  );
}

function pressDays(...labels) {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

it("applies two days in chronological order", async () => {
  const onApply = jest.fn();
  renderSheet({ onApply });
  pressDays("6 January 2027", "30 December 2026");

  fireEvent.press(screen.getByRole("button", { name: "Apply" }));

  await waitFor(() => expect(onApply).toHaveBeenCalledWith({ startDate: "2026-12-30", endDate: "2027-01-06" }));
});

it("starts a new range on the third press", () => {
  renderSheet();

  pressDays("1 January 2027", "3 January 2027", "5 January 2027");

  expect(screen.getByText("5 Jan 2027")).toBeVisible();
});

it("includes today in the last 7 days", () => {
  renderSheet();

  fireEvent.press(screen.getByRole("radio", { name: "Last 7 days" }));

  expect(screen.getByText("2 Jan 2027 – 8 Jan 2027")).toBeVisible();
});

it("disables future days", () => {
  renderSheet();

  expect(screen.getByLabelText("9 January 2027")).toBeDisabled();
});

it("refuses a range longer than maxDayCount", () => {
  renderSheet({ maxDayCount: 3 });

  pressDays("1 January 2027", "4 January 2027");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose 3 days or fewer.");
  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});
