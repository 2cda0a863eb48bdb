/** What an instructor might write about an exercise: while it is unsure, and once it is complete. */
export const COMMENTS: Record<string, [unsure: string, complete: string]> = {
  A1: [
    'Eyes stay on the instruments. Scan from wingtip to wingtip and call what you see.',
    'Called two gliders and the tug before I did.',
  ],
  A2: [
    'Needed a prompt for the airbrakes. Touch each item as you say it.',
    'Checks done from memory, without rushing.',
  ],
  A3: [
    'Grips the stick hard. Two fingers and a thumb are enough.',
    'Small, smooth inputs, and can say what each control does.',
  ],
  A4: [
    'Chases the ASI. Set the attitude, wait, then trim.',
    'Held 50 kt within 3 kt and retrimmed without being asked.',
  ],
  A5: [
    'Flies with the left wing low. Check both tips against the horizon.',
    'Tracked straight to the reservoir and allowed for drift.',
  ],
  A6: [
    'Rudder comes late, so the string swings out on every entry.',
    'Stick and rudder together now. String stayed in the middle.',
  ],
  A7: [
    'Nose drops in right turns. A little more back pressure.',
    'Steady bank and speed both ways. Lookout before turns much better.',
  ],
  A8: [
    'Did not notice how quiet it had gone. Talk through the symptoms next time.',
    'Felt the buffet early and lowered the nose.',
  ],
  B1: [
    'Let a wing drop on the ground run. Hand on the release.',
    'Wings level and a gentle lift-off.',
  ],
  B2: [
    'Rotates too quickly. Count five seconds into the full climb.',
    'Smooth rotation on the wire, and laid off for the crosswind.',
  ],
  B3: [
    'Turned before the speed was back. Nose down, wait, then decide.',
    'Break at 500 ft: recovered, checked the speed, flew a tidy short circuit.',
  ],
  B4: [
    'Lower the nose sooner after the break, and leave the brakes shut until you have 55 kt.',
    'Prompt recovery and landed ahead with room to spare.',
  ],
  B5: [
    'Crowds the field downwind. Watch the angle, not the altimeter.',
    'Moved the circuit in for the sink without a word from me.',
  ],
  B6: [
    'Opens the brakes before seeing the overshoot. Speed crept up to 65.',
    'Reference point steady, with half brake all the way down.',
  ],
  B7: [
    'Rounds out late and looks too close. Circuit and speed control are good.',
    'Looked well ahead and held off fully. Three good landings.',
  ],
  B8: [
    'Touched down with drift on. Straighten with rudder a moment later.',
    'Coped well with 10 kt across the strip.',
  ],
  B9: [
    'Pushes too far in the recovery and loses 200 ft.',
    'Recoveries are prompt, with little height lost.',
  ],
  B10: [
    'Tries to lift the low wing with aileron. Stick forward first.',
    'Recognised the wing drop and unstalled before rolling level.',
  ],
  B11: [
    'Forgot to centre the rudder once the rotation stopped.',
    'Correct drill both ways, and calm about it.',
  ],
  B12: [
    'Took the spiral dive for a spin. The rising speed is the clue.',
    'Rolled the wings level first, then eased out of the dive.',
  ],
  B13: [
    'Kept going for the launch point when too low. Any safe part of the field will do.',
    'Turned in early and landed up the field. Right call.',
  ],
  B14: [
    'Ten knots slow with the ASI covered. Listen to the airflow.',
    'Flew the whole circuit by attitude and angle, with the panel covered.',
  ],
  B15: [
    'Unsure who gives way when converging. Read up before next time.',
    'Clear downwind call, and gave way to the Ka 8 in good time.',
  ],
  B16: [
    'Reached for the straps before the canopy in the bail-out drill.',
    'Went through every drill without a prompt.',
  ],
  C1: [
    'Safe, if a little high on the final turn.',
    'Textbook circuit from where I stood. Well done.',
  ],
  C2: [
    'Floated 60 m past the mark. Five knots too fast.',
    'Stopped within a wingspan of the cone, twice.',
  ],
  C3: [
    'Speed runs away beyond 45 degrees. Take off some bank before raising the nose.',
    'Held 60 degrees both ways, and rolled out on the heading.',
  ],
  C4: [
    'Nose rises on entry. Recover higher up.',
    'Held the line in the slip and came out cleanly by 200 ft.',
  ],
  C5: [
    'Turned base too far back for this wind. Stay inside the boundary.',
    'Added speed for the wind gradient and kept the circuit close.',
  ],
  C6: ['Turns too soon on the first surge and falls out.', 'Climbed from 1,200 ft to cloud base.'],
  C7: [
    'Cut inside the other glider. Stay opposite, where they can see you.',
    'Joined correctly and kept station.',
  ],
  C8: [
    'Not yet sure of the ridge rules. Always turn away from the hill.',
    'Can say where to expect the sink and the rotor.',
  ],
  C9: [
    'Over-controlled in pitch on the first launch in the LS4.',
    'Settled into the LS4 quickly. Wheel down and locked on downwind.',
  ],
  C10: [
    'Left out the positive control check after rigging.',
    'A thorough inspection. Found a soft tyre that I had missed.',
  ],
  D1: [
    'Missed the parachute zone in the NOTAMs.',
    'Briefed me on the weather and airspace with nothing left out.',
  ],
  D2: [
    'The first leg ran through controlled airspace. Draw it again.',
    'A sensible triangle for the day, with a landable field on every leg.',
  ],
  D3: [
    'Head down in the map for too long. Pick bigger features.',
    'Knew where we were all the way round.',
  ],
  D4: [
    'Slows down in sink. Push on, and slow down in the lift.',
    'Final glide from 15 km, arriving at circuit height.',
  ],
  D5: [
    'Chose a field with a downslope. Look from more than one side.',
    'Good field picked by 1,500 ft, with a second in hand.',
  ],
  D6: [
    'Cramped the circuit without the usual landmarks.',
    'A full circuit into the far corner, judged by angle alone.',
  ],
  D7: ['Mock exam: air law and meteorology need another evening.', 'Passed all nine subjects.'],
  D8: [
    'Pushed on too low at the second turn point.',
    'Round the task with sensible margins. Ready to book the skill test.',
  ],
};

/** Optional second sentences, so that two students rarely get the same comment. */
export const COMMENT_SUFFIXES = {
  unsure: [
    'Better on the second try.',
    'Start with this next time.',
    'It was gusty, which did not help.',
    'We talked it through afterwards.',
    'Tired by the end.',
    'The rest was tidy.',
  ],
  complete: [
    'No prompts from me.',
    'Happy to move on.',
    'Clearly read up beforehand.',
    'Relaxed throughout.',
    'A big step since last time.',
    'Keep it up.',
  ],
};

export const PROGRAMMES = [
  'Winch circuits from 09:30. Aerotows for upper-air work after lunch.',
  'Launch failures for everyone near solo. Early solos only while the wind stays under 12 kt.',
  'Beginners first, while the air is smooth. Single-seaters stay within glide of the field.',
  'Stalling and spinning from 3,500 ft tows. Circuits in between.',
];

export const DEBRIEFS = [
  'A good day with quick turn-rounds. Keep cars behind the launch point.',
  'The weak link on the north cable was replaced.',
  'Several low final turns in the sink over the wood. Brief it next time.',
  'A shower stopped us for 40 minutes. All gliders dried and put away.',
];
