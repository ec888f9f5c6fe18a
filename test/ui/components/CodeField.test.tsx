import { fireEvent, render, screen } from "@testing-library/react-native";

import { CodeField } from "../../../src/ui/components/CodeField";

it.each(["012345", "012 345", "Code: 012-345", "０１２３４５"])("completes with the digits of %p", (pastedText) => {
  const onComplete = jest.fn();
  render(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText("Code"), pastedText);

  expect(onComplete).toHaveBeenCalledWith("012345");
});

it("does not complete again on a seventh digit", () => {
  const onComplete = jest.fn();
  render(<CodeField label="Code" value="012345" onChangeText={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText("Code"), "0123456");

  expect(onComplete).not.toHaveBeenCalled();
});
