import { createAccount, createDirectChat, createGroupChat, postMessage } from "../support";
import { getTime, postMeeting, postTodo } from "./calendar-page";

/** Ana's busy week, with a meeting today that is shared with the "Launch team" chat. */
export const createSampleCalendar = async () => {
  const [ana, daniel, priya, james] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim"),
    createAccount("Priya Shah"),
    createAccount("James Okafor")
  ]);
  const chatId = await createGroupChat(ana, "Launch team", [daniel, priya, james]);
  await postMessage(ana, chatId, "Can we go through it once more before we ship?");
  const meeting = await postMeeting(ana, getTime(0, 10, 30), {
    title: "Launch review",
    notes: "Ask Priya about the sign-up copy.",
    conversation_id: chatId,
    remind_minutes: 5,
    shared: true
  });
  await daniel.api.put(`/meetings/${meeting.id}/response`, { response: "going" });
  await james.api.put(`/meetings/${meeting.id}/response`, { response: "declined" });
  await postMessage(priya, chatId, "Final screens are ready for a look");
  const request = await postMessage(
    james,
    await createDirectChat(ana, james),
    "Could you send me the lease?"
  );
  await postTodo(ana, "Renew passport", -4);
  await postTodo(ana, "Send the lease to James", 0, { source_message_id: request.id });
  await postTodo(ana, "Finish the book", 9);
  await postTodo(ana, "Find a present for Daniel");
  await postMeeting(ana, getTime(4, 12), { title: "Lunch with Mom", location: "Casa Lola" });
  await postMeeting(ana, getTime(9, 19), { title: "Book club" });
  for (const [title, time] of [
    ["Call Mom about Saturday", getTime(0, 18)],
    ["Pick up the dry cleaning", getTime(2, 17)]
  ] as const) {
    await ana.api.post("/reminders", { title, remind_at: time.toISO() });
  }
  return { ana, daniel, priya, james, chatId, meeting };
};
