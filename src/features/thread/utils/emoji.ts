export const QUICK_REACTIONS = ["👍", "❤️", "😂", "😮", "😢", "🎉"];

const splitRows = (...rows: string[]) => rows.flatMap((row) => row.split(" "));

export const REACTION_CATEGORIES = [
  {
    title: "Faces",
    emoji: splitRows(
      "😀 😂 🤣 😊 😍 🥰",
      "😘 😉 😎 🥳 🤗 😅",
      "🤔 🙄 😬 😮 😱 🤯",
      "😢 😭 😡 😴 🤒 🙈"
    )
  },
  { title: "Gestures", emoji: splitRows("👍 👎 👌 👏 🙌 🙏", "💪 🤝 🤞 ✌️ 👋 👀") },
  {
    title: "Symbols",
    emoji: splitRows("❤️ 💙 💔 🔥 ✨ 💯", "🎉 🎂 🎁 🥂 ☕ 🍕", "✅ ❌ ❓ ⭐ 💡 🚀")
  }
];
