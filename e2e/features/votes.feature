Feature: Votes

  Scenario: Area-weighted result
    Given units of 100 m² owned by A and 50 m² owned by B
    And the manager opens a vote on Yes or No
    When A votes Yes and B votes No
    And the manager closes the vote
    Then Yes has 66.7% and participation is 100%

  Scenario: Duplicate ballot
    Given an owner has already voted
    When they reopen the vote
    Then their choice is shown read-only, and the cast button is absent

  Scenario: Live tally
    Given a member is looking at a vote with live results
    When another owner votes
    Then the tally changes without a refresh

  Scenario: Resolution with a paper ballot and a report
    Given an open resolution in which B has voted For
    When the manager records A's paper ballot For, with a photo
    And the manager closes the vote
    Then the resolution is adopted
    And the manager can have the report emailed
