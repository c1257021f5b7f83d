from datetime import timedelta

from dev.seed.calendar import seed_launch_review
from dev.seed.chat_builder import open_direct_chat, open_group_chat
from dev.seed.people import People
from kithline.context import Context


async def seed_launch_team(context: Context, people: People) -> None:
    ana, priya, daniel = people.ana, people.priya, people.daniel
    others = (priya, daniel, people.julia, people.james)
    chat = await open_group_chat(context, "Launch team", ana, *others)
    await chat.send(people.julia, "The store listing is approved 🎉", timedelta(days=1, hours=2))
    checklist = "Great news. The checklist is at https://example.com/launch"
    await chat.send(people.james, checklist, timedelta(days=1, hours=1))
    question = await chat.send(
        ana, "Can we go through it once more before we ship?", timedelta(minutes=33)
    )
    await seed_launch_review(context, people, chat.id)
    answer = await chat.send(daniel, "Works for me. I'll bring the numbers.", timedelta(minutes=25))
    await chat.react(answer, "👍", ana, priya, people.julia)
    await chat.react(answer, "🎉", people.james)
    await chat.acknowledge(answer, ana, *others)
    await chat.send(priya, "Yes, please.", timedelta(minutes=3), reply_to=question)
    await chat.send(priya, "I fixed the sign-up copy last night.", timedelta(minutes=2))
    await chat.send(priya, "Final screens are ready for a look", timedelta(minutes=1))


async def seed_book_club(context: Context, people: People) -> None:
    ana, noor = people.ana, people.noor
    chat = await open_group_chat(context, "Book club", noor, ana, people.sofia, people.eric)
    await chat.send(people.eric, "What are we reading next?", timedelta(days=1, hours=5))
    await chat.send(ana, "Middlemarch, or something short?", timedelta(days=1, hours=4))
    vote = await chat.send(noor, "I vote for the short one this time", timedelta(days=1, hours=3))
    await chat.acknowledge(vote, ana, people.sofia, people.eric)
    await chat.mute(ana)


async def seed_direct_chats(context: Context, people: People) -> None:
    ana = people.ana

    chat = await open_direct_chat(context, ana, people.carmen)
    await chat.send(people.carmen, "Did the parcel arrive?", timedelta(days=2, hours=1))
    await chat.send(ana, "It did. Thank you, I love the scarf!", timedelta(days=2))
    await chat.send(people.carmen, "Are you still coming on Saturday?", timedelta(minutes=24))

    chat = await open_direct_chat(context, ana, people.daniel)
    await chat.send(people.daniel, "Hike on Sunday? I can be there at 8.", timedelta(hours=2))
    reply = await chat.send(ana, "Perfect, see you at the trailhead", timedelta(minutes=110))
    await chat.acknowledge(reply, people.daniel)

    chat = await open_direct_chat(context, ana, people.sofia)
    await chat.send(ana, "How is the new apartment?", timedelta(days=36, hours=1))
    reply = await chat.send(people.sofia, "Full of boxes. Come and see it!", timedelta(days=36))
    await chat.acknowledge(reply, ana)

    chat = await open_direct_chat(context, ana, people.james)
    await chat.send(ana, "The landlord has signed.", timedelta(days=2, hours=4))
    reply = await chat.send(
        people.james, "Could you send me the lease?", timedelta(days=2, hours=3)
    )
    await chat.acknowledge(reply, ana)

    chat = await open_direct_chat(context, ana, people.eric)
    await chat.send(people.eric, "Dinner at ours tonight, at 7?", timedelta(days=8, hours=8))
    await chat.send(ana, "Thanks again for dinner!", timedelta(days=8))


async def seed_chats(context: Context, people: People) -> None:
    await seed_launch_team(context, people)
    await seed_book_club(context, people)
    await seed_direct_chats(context, people)
