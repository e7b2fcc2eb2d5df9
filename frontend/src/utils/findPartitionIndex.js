/** Returns the number of leading `elements` that satisfy `isBefore`, by binary search. No later element may satisfy it. */
export const findPartitionIndex = (elements, isBefore) => {
    let lowIndex = 0;
    let highIndex = elements.length;
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex) >> 1;
        if (isBefore(elements[middleIndex])) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
};
