import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import type { DateTimePickerProps } from "core/services/calendar";
import { renderWithProviders } from "testing/render";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}));

const picked = new Date("2027-03-23T11:00:00Z");
const changeEvent = { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } };

const createProps = (): DateTimePickerProps => ({
  mode: "time",
  label: "Starts time picker",
  value: new Date("2027-03-23T10:30:00Z"),
  uses24HourClock: true,
  firstWeekday: 1,
  onChange: jest.fn(),
  onClose: jest.fn()
});

beforeEach(() => jest.clearAllMocks());

describe("AndroidDateTimePicker", () => {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  test("opens one dialog with the phone's settings, however often it renders", () => {
    render(<AndroidDateTimePicker {...createProps()} />).rerender(
      <AndroidDateTimePicker {...createProps()} />
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(getDialog()).toMatchObject({ mode: "time", is24Hour: true, firstDayOfWeek: 1 });
  });

  test("reports the picked value and closes", () => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);
    getDialog()?.onValueChange?.(changeEvent, picked);
    expect(props.onChange).toHaveBeenCalledWith(picked);
    expect(props.onClose).toHaveBeenCalled();
  });

  test("closes without a value when the dialog is dismissed", () => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);
    getDialog()?.onDismiss?.();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  test("dismisses its dialog when it unmounts", () => {
    render(<AndroidDateTimePicker {...createProps()} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});

describe("IosDateTimePicker", () => {
  test("reports the picked value and stays open", async () => {
    const props = createProps();
    await renderWithProviders(<IosDateTimePicker {...props} />);
    jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(changeEvent, picked);
    expect(props.onChange).toHaveBeenCalledWith(picked);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
